import { createEmitter } from '../../src/lib/createEmitter';
import type { LifecycleState } from '../../src/services/appLifecycle/appLifecycle';

export function createFakeAppLifecycle() {
  const { emit, subscribe } = createEmitter<LifecycleState>();
  let currentState: LifecycleState = 'active';

  return {
    getState: () => currentState,
    subscribe,
    setState(state: LifecycleState) {
      currentState = state;
      emit(state);
    },
  };
}
