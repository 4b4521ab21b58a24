import { keepPreviousData } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { useDatabaseQuery } from '../../../app/data/useDatabaseQuery';
import Button from '../../../components/controls/Button';
import ScreenFooter from '../../../components/layout/ScreenFooter';
import Notice from '../../../components/states/Notice';
import QueryContent from '../../../components/states/QueryContent';
import { type ExportCounts, getExportCounts } from '../../../database/mistakes/mistakeExport';
import { formatCount } from '../../../lib/format';
import { useExport } from '../hooks/useExport';
import { getRefusalMessage } from '../logic/exportLimits';
import type { ExportRequest } from '../logic/exportRequest';
import ExportProgressSheet from './ExportProgressSheet';

const FAILURE_MESSAGE =
  'The export didn’t finish. Free up some storage or leave out images, then try again.';

export default function ExportFooter({ request }: { request: ExportRequest }): ReactElement {
  const { startExport, cancelExport, isCreatingFile, isPending, hasFailed, completedCount } =
    useExport();
  const countsQuery = useDatabaseQuery(
    ['exportCounts', request.filter],
    (reader) => getExportCounts(reader, request.filter),
    { placeholderData: keepPreviousData },
  );

  function renderNotice(counts: ExportCounts): ReactElement | null {
    const refusalMessage = getRefusalMessage(request, counts);
    if (refusalMessage) {
      return <Notice icon={TriangleAlert} tone="warning" message={refusalMessage} />;
    }
    if (hasFailed) return <Notice icon={CircleAlert} tone="negative" message={FAILURE_MESSAGE} />;
    if (!request.includesImages || counts.unsyncedPhotoCount === 0) return null;

    const subject = formatCount(counts.unsyncedPhotoCount, 'photo hasn’t', 'photos haven’t');
    return (
      <Notice
        icon={CloudDownload}
        tone="neutral"
        message={`${subject} synced yet and will be left out.`}
      />
    );
  }

  function handleExportPress(): void {
    // The counts of the previous filter do not show whether this one is within the limits.
    if (!countsQuery.isPlaceholderData) startExport(request);
  }

  return (
    <QueryContent query={countsQuery}>
      {(counts) => (
        <ScreenFooter aria-live="polite">
          {renderNotice(counts)}
          <Button
            icon={Share}
            label={`Export ${formatCount(counts.mistakeCount, 'mistake')}`}
            isDisabled={getRefusalMessage(request, counts) !== null}
            isLoading={isPending}
            onPress={handleExportPress}
          />
          <ExportProgressSheet
            isOpen={isCreatingFile}
            completedCount={completedCount}
            totalCount={counts.mistakeCount}
            onClose={cancelExport}
          />
        </ScreenFooter>
      )}
    </QueryContent>
  );
}
