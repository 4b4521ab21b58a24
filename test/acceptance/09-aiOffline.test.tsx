import { screen } from '@testing-library/react-native';

import { analysisRequests } from '../../src/database/schema/analyses';
import { createSubscriberDevice } from '../builders/subscriber';
import { launchAtNewMistake } from '../helpers/analysis';
import { pressButton } from '../helpers/app';

test('analyzing offline shows Connect to analyze and leaves no request pending', async () => {
  const device = await createSubscriberDevice();
  device.services.connectivity.setOnline(false);
  await launchAtNewMistake(device);

  await pressButton('Analyze with AI');

  expect(await screen.findByText('Connect to analyze')).toBeOnTheScreen();
  expect(await device.database.orm.select().from(analysisRequests)).toEqual([]);
});
