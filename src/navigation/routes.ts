import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type {
  CapturedProblem,
  PhotoAsset,
  PhotoCrop,
  PhotoEdit,
  PhotoField,
} from '../domain/capture/capture';
import type { Frame } from '../domain/geometry';
import type { ImageFile } from '../domain/images';
import type { MistakeFilter } from '../domain/mistake';

export type TabParamList = {
  Mistakes: undefined;
  Review: undefined;
  Insights: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  MistakeDetail: { mistakeId: string };
  FilteredMistakes: { title: string; filter: MistakeFilter };
  Photo: { image: ImageFile; masks?: Frame[] };
  Labels: undefined;
  KnowledgeGraph: undefined;
  Export: undefined;
  Sync: undefined;
  /** `isEntitlementRefused` follows a 402, and shows the plans whatever the cached entitlement is. */
  Paywall: { isEntitlementRefused: boolean } | undefined;
  Legal: { document: 'terms' | 'privacy' };
  SignIn: undefined;
  SignInCode: { email: string };
  /** With `field`, the photo returns to the open editor instead of starting a mistake. */
  Camera: { field?: PhotoField };
  Crop: { input: PhotoAsset | PhotoCrop; field?: PhotoField };
  EditMasks: { image: ImageFile; masks: Frame[] };
  /** Edits `mistakeId`, steps through `problems`, or starts empty. */
  EditMistake: { mistakeId?: string; problems?: CapturedProblem[]; photoEdit?: PhotoEdit };
  ReviewSession: { subjectId?: string } | undefined;
  PracticeSetup: { title: string; filter: MistakeFilter } | undefined;
  PracticeSession: { mistakeIds: string[] };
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
