import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { useOpenExport } from '../../../app/export/useOpenExport';
import IconButton from '../../../components/controls/IconButton';

export default function ExportButton(): ReactElement {
  const openExport = useOpenExport();
  return <IconButton icon={Share} label="Export" onPress={openExport} />;
}
