import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ComponentProps, ReactElement } from 'react';

import { usePhotoPicker } from '../../app/capture/usePhotoPicker';
import type { PhotoField } from '../../domain/capture/capture';
import ListRow from '../controls/ListRow';
import RowGroup from '../layout/RowGroup';
import Sheet, { type SheetVisibilityProps } from '../sheets/Sheet';

export type SheetRow = ComponentProps<typeof ListRow>;

type PhotoSourceSheetProps = SheetVisibilityProps & {
  title: string;
  /** The field of the open editor that receives the photo. Without it, the photo starts a mistake. */
  field?: PhotoField;
  extraRows: SheetRow[];
};

/** Offers the camera, the photo library and then `extraRows`. Every row closes the sheet. */
export default function PhotoSourceSheet({
  field,
  extraRows,
  ...props
}: PhotoSourceSheetProps): ReactElement {
  const navigation = useNavigation();
  const pickPhoto = usePhotoPicker(field);
  const rows: SheetRow[] = [
    { icon: Camera, title: 'Camera', onPress: () => navigation.navigate('Camera', { field }) },
    { icon: Images, title: 'Photos', onPress: pickPhoto },
    ...extraRows,
  ];

  function handlePress(row: SheetRow): void {
    props.onClose();
    row.onPress();
  }

  return (
    <Sheet {...props}>
      <RowGroup>
        {rows.map((row) => (
          <ListRow key={row.title} {...row} onPress={() => handlePress(row)} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
