import type { ReactElement } from 'react';
import Svg, { G, Rect } from 'react-native-svg';

// Paper is white in both appearances.
import { lightColors } from '../../../styles/theme';
import type { PdfLayout } from '../logic/exportRequest';

const ENTRY_OFFSETS = [10, 42, 74];

/** A miniature page of `layout`. */
export default function LayoutPreview({ layout }: { layout: PdfLayout }): ReactElement {
  return (
    <Svg aria-hidden width={84} height={112} viewBox="0 0 84 112">
      <Rect
        x={0.5}
        y={0.5}
        width={83}
        height={111}
        rx={6}
        fill={lightColors.card}
        stroke={lightColors.separator}
      />
      {ENTRY_OFFSETS.map((offset) => (
        <G key={offset} transform={`translate(10 ${offset})`}>
          <Rect width={64} height={4} rx={2} fill={lightColors.secondaryLabel} opacity={0.6} />
          {layout === 'notebook' ? (
            <G opacity={0.22}>
              <Rect y={8} width={30} height={19} rx={3} fill={lightColors.negative} />
              <Rect x={34} y={8} width={30} height={19} rx={3} fill={lightColors.positive} />
            </G>
          ) : (
            <Rect
              x={0.5}
              y={8.5}
              width={63}
              height={18}
              rx={3}
              fill="none"
              stroke={lightColors.outline}
              strokeDasharray="3 2"
            />
          )}
        </G>
      ))}
    </Svg>
  );
}
