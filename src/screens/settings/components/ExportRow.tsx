import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { useOpenExport } from '../../../app/export/useOpenExport';
import ListRow from '../../../components/controls/ListRow';

export default function ExportRow(): ReactElement {
  const openExport = useOpenExport();
  return <ListRow icon={Share} title="Export" onPress={openExport} />;
}
