import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';

import { useRecognitionScript } from '../../../app/capture/useRecognitionScript';
import { useUpdateSettings } from '../../../app/data/useSettings';
import ListRow from '../../../components/controls/ListRow';
import ChoiceSheet from '../../../components/sheets/ChoiceSheet';
import { useSheet } from '../../../components/sheets/useSheet';
import { RECOGNITION_SCRIPTS } from '../../../domain/capture/recognitionScripts';

const CHOICES = RECOGNITION_SCRIPTS.map((script) => ({ id: script, name: script }));

export default function RecognitionScriptRow(): ReactElement {
  const script = useRecognitionScript();
  const { mutate: updateSettings } = useUpdateSettings();
  const sheet = useSheet();

  return (
    <>
      <ListRow icon={ScanText} title="Text recognition" value={script} onPress={sheet.open} />
      <ChoiceSheet
        title="Text recognition"
        message="Choose the writing on your papers. Each choice also reads Latin letters and digits."
        choices={CHOICES}
        selectedId={script}
        onSelect={(recognitionScript) => updateSettings({ recognitionScript })}
        {...sheet.props}
      />
    </>
  );
}
