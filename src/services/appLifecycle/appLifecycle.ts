/** On iOS, `inactive` covers the app switcher and system prompts such as Face ID. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): LifecycleState;
  /** Returns a function that unsubscribes `listener`. */
  subscribe(listener: (state: LifecycleState) => void): () => void;
}
