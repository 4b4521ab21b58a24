import type { ReactElement } from 'react';
import { View } from 'react-native';

import RowContent, { type RowContentProps } from '../layout/RowContent';
import SwitchIndicator from './SwitchIndicator';
import Touchable from './Touchable';

type SwitchRowProps = Omit<RowContentProps, 'trailing'> & {
  isOn: boolean;
  onToggle(isOn: boolean): void;
  isDisabled?: boolean;
};

/** The whole row is the switch. A disabled row keeps its text legible, since it gives the reason. */
export default function SwitchRow({
  isOn,
  onToggle,
  isDisabled = false,
  ...content
}: SwitchRowProps): ReactElement {
  const row = (
    <RowContent {...content} trailing={<SwitchIndicator isOn={isOn} isDisabled={isDisabled} />} />
  );

  return isDisabled ? (
    <View accessible role="switch" aria-checked={isOn} aria-disabled>
      {row}
    </View>
  ) : (
    <Touchable role="switch" aria-checked={isOn} onPress={() => onToggle(!isOn)}>
      {row}
    </Touchable>
  );
}
