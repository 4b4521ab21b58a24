import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Frame } from '../domain/geometry';
import type { ImageFile } from '../domain/images';
import type { MistakeFilter } from '../domain/mistake';

export type TabParamList = {
  Mistakes: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  MistakeDetail: { mistakeId: string };
  FilteredMistakes: { title: string; filter: MistakeFilter };
  Photo: { image: ImageFile; masks?: Frame[] };
  Labels: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types `useNavigation` by declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
