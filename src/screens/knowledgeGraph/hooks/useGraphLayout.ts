import { useEffect, useState } from 'react';

import type { KnowledgeGraph } from '../../../domain/weakness';
import { computeGraphLayout, type GraphLayout } from '../logic/graphLayout';

/** Returns null until the first layout is ready, and the previous layout while `graph` is recomputed. */
export function useGraphLayout(graph: KnowledgeGraph): GraphLayout | null {
  const [layout, setLayout] = useState<GraphLayout | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    void computeGraphLayout(graph, controller.signal).then((result) => {
      if (result) setLayout(result);
    });
    return () => controller.abort();
  }, [graph]);

  return layout;
}
