import { waitFor } from '@testing-library/react-native';

import { insertMistake } from '../builders/mistakes';
import { createSubscriberDevice } from '../builders/subscriber';
import { launchApp, pressButton, selectChoice } from '../helpers/app';
import { getPrintedHtml } from '../helpers/export';

test('exporting Math as PDF opens a share sheet with a 3-entry PDF', async () => {
  const device = await createSubscriberDevice();
  await insertMistake(device.database, { subjectName: 'Physics', problemText: 'Question P' });
  for (const problemText of ['Question A', 'Question B', 'Question C']) {
    await insertMistake(device.database, { subjectName: 'Math', problemText });
  }
  await launchApp(device);

  await pressButton('Export');
  await selectChoice('Subject');
  await selectChoice('Math');
  await selectChoice('PDF');
  await pressButton('Export 3 mistakes');

  await waitFor(() =>
    expect(device.services.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Errata Math 2026-03-09.pdf' }),
    ),
  );
  expect(getPrintedHtml(device).match(/Question \w/g)).toEqual([
    'Question A',
    'Question B',
    'Question C',
  ]);
});
