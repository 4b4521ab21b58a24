import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { getSettings } from '../../src/database/settings';
import { enterText, launchApp, pressButton, setLifecycleState, suspendApp } from '../helpers/app';
import {
  createProtectedDevice,
  deferAuthentication,
  launchUnlockedApp,
  LOCK_TITLE,
  PRIVATE_TEXT,
} from '../helpers/lock';

let device, authenticate;
beforeEach(async () => {
  device = await createProtectedDevice();
  authenticate = device.services.authenticator.authenticate;
});

describe('at launch', () => {
  test('the first frame is the lock screen', async () => {
    deferAuthentication(device);

    await launchApp(device);

    expect(screen.getByRole('heading')).toHaveTextContent(LOCK_TITLE);
  });

  test('the prompt waits until the app is active', async () => {
    device.services.appLifecycle.setState('background');
    await launchApp(device);
    expect(authenticate).not.toHaveBeenCalled();

    await setLifecycleState(device, 'active');

    expect(authenticate).toHaveBeenCalledTimes(1);
  });

  test('Try again unlocks after a canceled prompt', async () => {
    authenticate.mockResolvedValueOnce('canceled');
    await launchApp(device);

    await pressButton('Try again');

    expect(await screen.findByText(PRIVATE_TEXT)).toBeOnTheScreen();
  });

  test('a prompt that throws leaves the app locked, with a message', async () => {
    authenticate.mockRejectedValueOnce(new Error('The current activity is no longer available'));

    await launchApp(device);

    expect(await screen.findByRole('alert')).toHaveTextContent('We couldn’t confirm it’s you.');
    expect(screen.queryByText(PRIVATE_TEXT)).toBeNull();
  });

  test('a removed device passcode turns the lock off', async () => {
    authenticate.mockResolvedValue('passcodeNotSet');

    await launchApp(device);

    await screen.findByText(/no longer has a passcode/);
    expect(await screen.findByText(PRIVATE_TEXT)).toBeOnTheScreen();
    expect((await getSettings(device.database)).lockEnabled).toBe(false);
  });

  test('a removed device passcode is reported in a toast', async () => {
    authenticate.mockResolvedValue('passcodeNotSet');

    await launchApp(device);

    expect(await screen.findByText(/no longer has a passcode/)).toBeOnTheScreen();
  });
});

// Face ID makes the app inactive; Android's passcode prompt sends it to the background.
describe.each(['inactive', 'background'])('with a prompt that makes the app %s', (state) => {
  let closePrompt;
  beforeEach(async () => {
    closePrompt = deferAuthentication(device);
    authenticate.mockResolvedValue('canceled');
    await launchApp(device);
    await setLifecycleState(device, state);
    device.services.clock.advanceTime({ minutes: 2 });
  });

  test.each([
    ['canceled', LOCK_TITLE],
    ['success', PRIVATE_TEXT],
  ])('the result %s before the return opens no second prompt', async (result, expectedText) => {
    await closePrompt(result);
    await setLifecycleState(device, 'active');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(authenticate).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['canceled', LOCK_TITLE],
    ['success', PRIVATE_TEXT],
  ])('the result %s after the return opens no second prompt', async (result, expectedText) => {
    await setLifecycleState(device, 'active');
    await closePrompt(result);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(authenticate).toHaveBeenCalledTimes(1);
  });
});

describe('after unlocking', () => {
  beforeEach(() => launchUnlockedApp(device));

  test.each([
    [59, PRIVATE_TEXT],
    [60, LOCK_TITLE],
  ])('a return after %i seconds shows %j', async (seconds, expectedText) => {
    await suspendApp(device, { seconds });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  // The app leaves the foreground at 10:00:00.
  test.each([
    ['the clock is set to before leaving', 20, '2026-03-09T09:00:00'],
    ['the clock is set to within the grace period', 600, '2026-03-09T10:00:30'],
    ['the clock advances less than the uptime', 40, '2026-03-09T10:00:10'],
    ['the device sleeps for an hour', 5, '2026-03-09T11:00:00'],
  ])('locks when %s', async (_case, uptimeSec, wallTime) => {
    await setLifecycleState(device, 'background');
    device.services.clock.advanceTime({ seconds: uptimeSec });
    device.services.clock.setTime(wallTime);
    await setLifecycleState(device, 'active');

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  test.each(['inactive', 'background'])('covers the content while the app is %s', async (state) => {
    await setLifecycleState(device, state);

    expect(screen.queryByText(PRIVATE_TEXT)).toBeNull();
  });

  test('hides an open sheet', async () => {
    await pressButton('Subjects & tags');
    await pressButton('New subject');
    await enterText('Name', 'History');

    await suspendApp(device, { minutes: 2 });

    expect(screen.getByDisplayValue('History', { includeHiddenElements: true })).not.toBeVisible();
    expect(screen.queryByLabelText('Name')).toBeNull();
  });

  test('ignores presses on the hidden content', async () => {
    const settingsTab = screen.getByRole('tab', { name: 'Settings' });
    await suspendApp(device, { minutes: 2 });

    fireEvent.press(settingsTab);

    expect(settingsTab).not.toBeSelected();
  });

  test('dismisses the keyboard when it locks', async () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss');

    await suspendApp(device, { minutes: 2 });

    expect(dismiss).toHaveBeenCalledTimes(1);
  });

  test('the Android back button leaves the locked app instead of reaching the content', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    await suspendApp(device, { minutes: 2 });
    platform.restore();

    const isHandled = addEventListener.mock.lastCall[1]();

    expect(isHandled).toBe(true);
    expect(exitApp).toHaveBeenCalledTimes(1);
  });
});
