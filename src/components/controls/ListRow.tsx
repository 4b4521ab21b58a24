import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import Icon from '../Icon';
import RowContent, { type RowContentProps } from '../layout/RowContent';
import Touchable from './Touchable';

type ListRowProps = RowContentProps & { onPress(): void };

/** A row of a `RowGroup`. It ends in a chevron unless `trailing` is given; pass null for nothing. */
export default function ListRow({ onPress, ...content }: ListRowProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()}>
      <RowContent
        trailing={<Icon icon={ChevronRight} size={18} color="secondaryLabel" />}
        {...content}
      />
    </Touchable>
  );
}
