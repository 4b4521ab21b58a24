import Award from 'lucide-react-native/icons/award';
import ImageIcon from 'lucide-react-native/icons/image';
import { type ReactElement, useState } from 'react';

import { useLabels } from '../../../app/notebook/useLabels';
import Field from '../../../components/controls/Field';
import SegmentedControl from '../../../components/controls/SegmentedControl';
import SwitchRow from '../../../components/controls/SwitchRow';
import RowGroup from '../../../components/layout/RowGroup';
import ScreenBody from '../../../components/layout/ScreenBody';
import { describePhotoLimit } from '../logic/exportLimits';
import type { ExportFormat, ExportRequest, PdfLayout } from '../logic/exportRequest';
import { type ExportScope, resolveScope } from '../logic/exportScope';
import ExportFooter from './ExportFooter';
import LayoutField from './LayoutField';
import ScopeField from './ScopeField';

const FORMAT_CHOICES = [
  { id: 'pdf', name: 'PDF' },
  { id: 'markdown', name: 'Markdown' },
] as const;

export default function ExportForm(): ReactElement {
  const labels = { subject: useLabels('subject'), tag: useLabels('tag') };
  const [scope, setScope] = useState<ExportScope>({ kind: 'all' });
  const [format, setFormat] = useState<ExportFormat>('pdf');
  const [layout, setLayout] = useState<PdfLayout>('notebook');
  const [includesImages, setIncludesImages] = useState(true);
  const [includesMastered, setIncludesMastered] = useState(true);

  const { title, filter } = resolveScope(scope, labels);
  const request: ExportRequest = {
    title,
    filter: { ...filter, excludesMastered: !includesMastered },
    format,
    layout,
    includesImages,
  };

  return (
    <>
      <ScreenBody>
        <ScopeField scope={scope} labels={labels} onChange={setScope} />
        <Field label="Format">
          <SegmentedControl
            label="Format"
            choices={FORMAT_CHOICES}
            selectedId={format}
            onSelect={setFormat}
          />
        </Field>
        {format === 'pdf' && <LayoutField selectedLayout={layout} onSelect={setLayout} />}
        <RowGroup>
          <SwitchRow
            icon={ImageIcon}
            title="Include images"
            subtitle={describePhotoLimit(format)}
            isOn={includesImages}
            onToggle={setIncludesImages}
          />
          <SwitchRow
            icon={Award}
            iconTone="positive"
            title="Include mastered"
            isOn={includesMastered}
            onToggle={setIncludesMastered}
          />
        </RowGroup>
      </ScreenBody>
      <ExportFooter request={request} />
    </>
  );
}
