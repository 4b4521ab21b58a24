export interface Linking {
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
}
