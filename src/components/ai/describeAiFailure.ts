import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { AiFailure } from '../../app/ai/aiFailure';
import type { Tone } from '../../styles/theme';

const TITLES = {
  analysis: { offline: 'Connect to analyze', failed: 'Analysis failed' },
  summary: { offline: 'Connect to generate a summary', failed: 'Summary failed' },
};

const MESSAGES: Record<AiFailure, string> = {
  offline: 'You’re offline right now.',
  dailyLimit: 'You’ve used all of today’s AI requests. They reset once a day.',
  timeout: 'The AI took too long to answer.',
  unreachable: 'Errata couldn’t reach its server.',
  failed: 'Something went wrong. Your notebook is safe.',
};

export type AiRequestKind = keyof typeof TITLES;

export function describeAiFailure(
  failure: AiFailure,
  kind: AiRequestKind,
): { icon: LucideIcon; tone: Tone; title: string; message: string } {
  const message = MESSAGES[failure];
  switch (failure) {
    case 'offline':
      return { icon: WifiOff, tone: 'neutral', title: TITLES[kind].offline, message };
    case 'dailyLimit':
      return { icon: Hourglass, tone: 'warning', title: 'Daily limit reached', message };
    default:
      return { icon: CircleAlert, tone: 'negative', title: TITLES[kind].failed, message };
  }
}
