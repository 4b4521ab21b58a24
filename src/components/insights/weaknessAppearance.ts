import { convertFormulasToPlainText } from '../../domain/tex/formulaPlainText';
import {
  getWeaknessLevel,
  getWeaknessPercent,
  type WeaknessLevel,
  type WeakPoint,
} from '../../domain/weakness';
import { formatCount } from '../../lib/format';
import { chartColors, type Tone } from '../../styles/theme';

type WeaknessAppearance = { name: string; tone: Tone; color: string };

export const WEAKNESS_APPEARANCES: Record<WeaknessLevel, WeaknessAppearance> = {
  low: { name: 'Solid', tone: 'positive', color: chartColors.positive },
  medium: { name: 'Shaky', tone: 'warning', color: chartColors.warning },
  high: { name: 'Weak', tone: 'negative', color: chartColors.negative },
};

export function getWeaknessAppearance(weakness: number): WeaknessAppearance {
  return WEAKNESS_APPEARANCES[getWeaknessLevel(weakness)];
}

export function formatWeakness(weakness: number): string {
  return `${getWeaknessPercent(weakness)}% weak`;
}

/** Returns a label for screen readers, such as "factoring, 9 mistakes, 72% weak". */
export function describeWeakPoint({ name, mistakeCount, weakness }: WeakPoint): string {
  return `${convertFormulasToPlainText(name)}, ${formatCount(mistakeCount, 'mistake')}, ${formatWeakness(weakness)}`;
}
