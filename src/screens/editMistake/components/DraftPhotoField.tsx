import Camera from 'lucide-react-native/icons/camera';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import PhotoSourceSheet, { type SheetRow } from '../../../components/capture/PhotoSourceSheet';
import Chip from '../../../components/controls/Chip';
import TextButton from '../../../components/controls/TextButton';
import Row from '../../../components/layout/Row';
import { useSheet } from '../../../components/sheets/useSheet';
import Notice from '../../../components/states/Notice';
import type { PhotoField } from '../../../domain/capture/capture';
import { type Draft, removePhoto } from '../logic/draft';
import PhotoPreview, { PHOTO_NAMES } from './PhotoPreview';

export default function DraftPhotoField({ name }: { name: PhotoField }): ReactElement {
  const { control, setValues } = useFormContext<Draft>();
  const photo = useWatch({ control, name, exact: true });
  const sheet = useSheet();
  const title = `${photo ? 'Change' : 'Add'} ${PHOTO_NAMES[name]}`;

  const removalRow: SheetRow = {
    icon: Trash,
    iconTone: 'negative',
    title: 'Remove photo',
    titleColor: 'negative',
    trailing: null,
    onPress: () => setValues((draft) => removePhoto(draft, name), { shouldDirty: true }),
  };

  return (
    <>
      {photo === null && (
        <Row>
          <Chip label={title} icon={Camera} onPress={sheet.open} />
        </Row>
      )}
      {photo === 'unsynced' && (
        <Notice
          icon={CloudDownload}
          tone="neutral"
          message={`This ${PHOTO_NAMES[name]} hasn’t synced yet.`}
        >
          <TextButton label="Change" variant="caption" onPress={sheet.open} />
        </Notice>
      )}
      {photo !== null && photo !== 'unsynced' && (
        <PhotoPreview field={name} photo={photo} onChangeRequest={sheet.open} />
      )}
      <PhotoSourceSheet
        title={title}
        field={name}
        extraRows={photo ? [removalRow] : []}
        {...sheet.props}
      />
    </>
  );
}
