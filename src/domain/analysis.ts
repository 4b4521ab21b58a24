export type Analysis = {
  cause: string;
  solutionSteps: string[];
  knowledgePoints: string[];
  suggestion: string;
  model: string;
  createdAt: number;
};

/** The status of the latest request. A failed request keeps the previous analysis. */
export type AnalysisStatus = 'pending' | 'done' | 'failed';

export type WeakSummary = { generatedAt: number; text: string; topPoints: string[] };
