import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { versionColumns } from './versionColumns';

/** The latest completed analysis of a mistake, under that mistake's id. */
export const analyses = sqliteTable('analyses', {
  ...versionColumns,
  cause: text().notNull(),
  solutionSteps: text({ mode: 'json' }).$type<string[]>().notNull(),
  knowledgePoints: text({ mode: 'json' }).$type<string[]>().notNull(),
  suggestion: text().notNull(),
  model: text().notNull(),
  createdAt: integer().notNull(),
});

/** Requests from this device that have not produced an analysis. Never synced. */
export const analysisRequests = sqliteTable('analysis_requests', {
  mistakeId: text().primaryKey(),
  status: text({ enum: ['pending', 'failed'] }).notNull(),
});

/** Derived by `refreshKnowledgePoints`. A point's count and weakness are aggregated on read. */
export const mistakeKnowledgePoints = sqliteTable(
  'mistake_knowledge_points',
  { mistakeId: text().notNull(), name: text().notNull() },
  (table) => [
    primaryKey({ columns: [table.mistakeId, table.name] }),
    index('mistake_knowledge_points_name').on(table.name, table.mistakeId),
  ],
);

export const weakSummaries = sqliteTable('weak_summaries', {
  ...versionColumns,
  generatedAt: integer().notNull(),
  text: text().notNull(),
  topPoints: text({ mode: 'json' }).$type<string[]>().notNull(),
});
