import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import IconButton from './IconButton';

const APPEARANCES = {
  back: { icon: ChevronLeft, label: 'Back' },
  close: { icon: X, label: 'Close' },
};

export default function BackButton({
  variant = 'back',
}: {
  variant?: keyof typeof APPEARANCES;
}): ReactElement {
  const navigation = useNavigation();
  return <IconButton {...APPEARANCES[variant]} onPress={navigation.goBack} />;
}
