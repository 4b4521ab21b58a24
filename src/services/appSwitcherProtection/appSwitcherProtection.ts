/** Makes the system obscure the app's snapshot, which it can take before JavaScript has rendered. */
export interface AppSwitcherProtection {
  enable(): Promise<void>;
  disable(): Promise<void>;
}
