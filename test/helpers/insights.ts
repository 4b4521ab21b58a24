import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Point } from '../../src/domain/geometry';
import type { TestDevice } from '../builders/device';
import { launchApp, openTab } from './app';

export const CANVAS_CENTER = { x: 200, y: 300 };

export async function launchAtInsights(device: TestDevice) {
  await launchApp(device);
  await openTab('Insights');
}

/** Reports the size of the canvas, which Jest does not measure, and waits for the nodes. */
export async function waitForGraph() {
  fireEvent(await screen.findByTestId('graph-bounds'), 'layout', {
    nativeEvent: { layout: { width: 400, height: 600 } },
  });
  await screen.findByRole('button', { name: 'Fit to screen' });
}

export async function tapCanvas(point: Point) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('graph-tap'), [{ ...point, state: State.ACTIVE }]),
  );
}
