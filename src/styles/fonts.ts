import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';

import { fontFamilies } from './theme';

export const fontAssets = {
  [fontFamilies.medium]: Figtree_500Medium,
  [fontFamilies.semiBold]: Figtree_600SemiBold,
  [fontFamilies.bold]: Figtree_700Bold,
  [fontFamilies.extraBold]: Figtree_800ExtraBold,
};
