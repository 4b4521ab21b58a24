import type { ReactElement } from 'react';

import Button from '../../../components/controls/Button';
import ProgressBar from '../../../components/ProgressBar';
import Sheet, { type SheetVisibilityProps } from '../../../components/sheets/Sheet';
import { formatCount, formatNumber } from '../../../lib/format';

type ExportProgressSheetProps = SheetVisibilityProps & {
  completedCount: number;
  totalCount: number;
};

export default function ExportProgressSheet({
  completedCount,
  totalCount,
  ...visibility
}: ExportProgressSheetProps): ReactElement {
  const message =
    completedCount < totalCount
      ? `${formatNumber(completedCount)} of ${formatCount(totalCount, 'mistake')}`
      : 'Finishing the file…';

  return (
    <Sheet
      title="Preparing your export"
      message={message}
      actions={<Button label="Cancel" variant="neutral" onPress={visibility.onClose} />}
      {...visibility}
    >
      <ProgressBar label="Export progress" fraction={completedCount / Math.max(totalCount, 1)} />
    </Sheet>
  );
}
