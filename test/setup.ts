import { configure } from '@testing-library/react-native';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Records every store, so that each test starts from the state of a new process.
const mockStores = new Set();
jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  function createRecordedStore(initializer) {
    const store = zustand.create(initializer);
    mockStores.add(store);
    return store;
  }
  return {
    ...zustand,
    create: (initializer) => (initializer ? createRecordedStore(initializer) : createRecordedStore),
  };
});
beforeEach(() => mockStores.forEach((store) => store.setState(store.getInitialState(), true)));

afterEach(() => jest.useRealTimers());

configure({ asyncUtilTimeout: 3000 });
