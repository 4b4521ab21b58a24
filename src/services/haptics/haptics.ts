export type HapticFeedback = 'success' | 'warning' | 'impact';

export interface Haptics {
  playFeedback(feedback: HapticFeedback): void;
}
