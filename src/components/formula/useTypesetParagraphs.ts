import { useEffect, useMemo, useState } from 'react';

import { parseSourceSegments, type SourceSegment } from '../../domain/formulas';
import { prerenderFormulas, reserveFormulaRenderer } from '../../lib/formula/renderFormula';
import { buildParagraphs, type Paragraph } from './formulaLayout';

/** Typesets `text` in this render if that fits in a frame. Otherwise returns null until it is done. */
export function useTypesetParagraphs(text: string): Paragraph[] | null {
  const segments = useMemo(() => parseSourceSegments(text), [text]);
  const immediateParagraphs = useMemo(() => {
    const renderer = reserveFormulaRenderer(segments.filter(isFormula));
    return renderer && buildParagraphs(segments, renderer);
  }, [segments]);
  const [deferred, setDeferred] = useState<{ text: string; paragraphs: Paragraph[] }>();

  useEffect(() => {
    if (immediateParagraphs) return;
    const controller = new AbortController();
    void prerenderFormulas(segments.filter(isFormula), controller.signal).then((renderer) => {
      if (controller.signal.aborted) return;
      setDeferred({ text, paragraphs: buildParagraphs(segments, renderer) });
    });
    return () => controller.abort();
  }, [immediateParagraphs, segments, text]);

  return immediateParagraphs ?? (deferred?.text === text ? deferred.paragraphs : null);
}

function isFormula({ type }: SourceSegment): boolean {
  return type === 'formula';
}
