import Storage from 'expo-sqlite/kv-store';

import { createNativeServices } from '../src/services/nativeServices';
import { createCommonStandIns } from './common/commonStandIns';
import type { DevEnvironment } from './devEnvironment';

export function createPhoneEnvironment(): DevEnvironment {
  const { services, sections } = createCommonStandIns({
    getItem: (key) => Storage.getItemSync(key),
    setItem: (key, value) => Storage.setItemSync(key, value),
  });
  return { services: { ...createNativeServices(), ...services }, sections };
}
