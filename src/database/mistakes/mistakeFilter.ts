import {
  and,
  type Column,
  eq,
  inArray,
  isNotNull,
  ne,
  notInArray,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/sqlite-core';

import { UNSORTED_SUBJECT } from '../../domain/labels';
import type { MistakeFilter } from '../../domain/mistake';
import { splitSearchTerms } from '../../domain/search';
import { isOneOf } from '../listParameters';
import { isDueOn } from '../reviews/schedules';
import { mistakeKnowledgePoints } from '../schema/analyses';
import { subjects, tags } from '../schema/labels';
import { mistakes, mistakeTags } from '../schema/mistakes';
import { reviewSchedules } from '../schema/reviews';

const subquery = new QueryBuilder();

/** Returns the condition for a query that joins `mistakes` and `reviewSchedules`. */
export function buildFilterCondition(filter: MistakeFilter): SQL | undefined {
  const conditions: (SQL | undefined)[] = splitSearchTerms(filter.searchQuery ?? '').map(
    matchesTerm,
  );

  if (filter.subjectId) conditions.push(hasSubject(filter.subjectId));
  if (filter.tagId) conditions.push(hasTag(eq(tags.canonicalId, filter.tagId)));
  if (filter.knowledgePoint) conditions.push(hasKnowledgePoint(filter.knowledgePoint));
  if (filter.errorType) conditions.push(eq(mistakes.errorType, filter.errorType));
  if (filter.status) conditions.push(eq(reviewSchedules.status, filter.status));
  if (filter.excludesMastered) conditions.push(ne(reviewSchedules.status, 'mastered'));
  if (filter.dueOn) conditions.push(isDueOn(filter.dueOn));
  if (filter.ids) conditions.push(isOneOf(mistakes.id, filter.ids));
  return and(...conditions);
}

/** Such a filter is fastest when SQLite looks up its mistakes by id instead of scanning an index. */
export function isLookupFilter({ ids, knowledgePoint }: MistakeFilter): boolean {
  return Boolean(ids ?? knowledgePoint);
}

export function isScheduleFilter({ status, excludesMastered, dueOn }: MistakeFilter): boolean {
  return Boolean(status || excludesMastered || dueOn);
}

function matchesTerm(term: string): SQL | undefined {
  return or(containsText(mistakes.searchText, term), hasTag(containsText(tags.searchText, term)));
}

/** Unlike FTS5, LIKE finds parts of words, such as `2x` and `方程`. */
function containsText(column: Column, text: string): SQL {
  const escapedText = text.replace(/[\\%_]/g, '\\$&');
  // SQLite compiles a statement again on every run if a whole pattern is a parameter.
  return sql`${column} like '%' || ${escapedText} || '%' escape '\\'`;
}

function hasSubject(canonicalId: string): SQL {
  const subjectIds = subquery.select({ id: subjects.id }).from(subjects);
  return canonicalId === UNSORTED_SUBJECT.id
    ? notInArray(mistakes.subjectId, subjectIds.where(isNotNull(subjects.canonicalId)))
    : inArray(mistakes.subjectId, subjectIds.where(eq(subjects.canonicalId, canonicalId)));
}

function hasTag(tagCondition: SQL): SQL {
  return sql`${mistakes.id} in (
    select ${mistakeTags.mistakeId} from ${mistakeTags}
    where ${mistakeTags.tagId} in (select ${tags.id} from ${tags} where ${tagCondition})
  )`;
}

function hasKnowledgePoint(name: string): SQL {
  return inArray(
    mistakes.id,
    subquery
      .select({ id: mistakeKnowledgePoints.mistakeId })
      .from(mistakeKnowledgePoints)
      .where(eq(mistakeKnowledgePoints.name, name)),
  );
}
