import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

export async function swipeRowLeft(mistakeId: string, distance = 200) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`swipe-${mistakeId}`), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: -distance },
      { state: State.END, translationX: -distance },
    ]),
  );
}
