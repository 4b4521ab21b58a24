import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../app/core/servicesContext';
import type { RootStackParamList, ScreenProps } from './routes';

/** Closing one of these screens would discard a draft or a practice. A review saves each rating. */
const UNSAVED_STATE_ROUTES: (keyof RootStackParamList)[] = [
  'Crop',
  'EditMistake',
  'PracticeSession',
];

/**
 * Opens the Review tab when a reminder is pressed. Over unsaved state it opens the review session
 * instead, which returns there when it closes. Call it from the `Tabs` route.
 */
export function useReminderNavigation(): void {
  const { notifications } = useServices();
  const navigation = useNavigation<ScreenProps<'Tabs'>['navigation']>();

  useEffect(
    () =>
      notifications.subscribeToPresses(() => {
        const { routes } = navigation.getState();
        if (routes.some(({ name }) => UNSAVED_STATE_ROUTES.includes(name))) {
          navigation.navigate('ReviewSession');
        } else {
          navigation.popTo('Tabs', { screen: 'Review' });
        }
      }),
    [navigation, notifications],
  );
}
