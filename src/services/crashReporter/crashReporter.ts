export interface CrashReporter {
  reportError(error: Error): void;
  setUserId(userId: string | null): void;
}
