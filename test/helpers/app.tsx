import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import type { Duration } from 'date-fns';

import App from '../../App';
import type { LifecycleState } from '../../src/services/appLifecycle/appLifecycle';
import type { TestDevice } from '../builders/device';

/** Launches the whole app on fake timers, which queries advance, and waits for its first screen. */
export async function launchApp({ services }: Pick<TestDevice, 'services'>) {
  jest.useFakeTimers();
  render(<App services={services} />);
  await screen.findAllByRole('heading');
}

/** Waits until the control is visible and enabled, then presses it. */
export async function pressControl(role: string, name: string | RegExp) {
  const control = await screen.findByRole(role, { name, disabled: false, busy: false });
  await act(async () => fireEvent.press(control));
}

export const pressButton = (name: string | RegExp) => pressControl('button', name);
export const selectChoice = (name: string | RegExp) => pressControl('radio', name);
export const openTab = (name: string) => pressControl('tab', name);

/** Replaces the text of the field that has this label. */
export async function enterText(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export function waitForTextRemoval(text: string | RegExp) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

export async function setOnline({ services }: Pick<TestDevice, 'services'>, isOnline: boolean) {
  await act(async () => services.connectivity.setOnline(isOnline));
}

export async function setLifecycleState({ services }: TestDevice, state: LifecycleState) {
  await act(async () => services.appLifecycle.setState(state));
}

/** Sends the app to the background for `duration`, then returns to it. */
export async function suspendApp(device: TestDevice, duration: Duration) {
  await setLifecycleState(device, 'inactive');
  await setLifecycleState(device, 'background');
  device.services.clock.advanceTime(duration);
  await setLifecycleState(device, 'active');
}

export function advanceTimers(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
