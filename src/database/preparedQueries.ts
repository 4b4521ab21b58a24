import { type Placeholder, type SQL, sql } from 'drizzle-orm';

import type { Reader } from './database';

/**
 * Drizzle takes longer to build a query than SQLite takes to run it, so a query that runs per
 * keystroke, rating or synced record is built once, with placeholders. The returned function gives
 * the prepared query for a reader. Further arguments select a variant, which is built separately.
 */
export function defineQuery<Query, Variant extends (string | number | string[])[]>(
  buildQuery: (orm: Reader['orm'], ...variant: Variant) => { prepare(): Query },
): (reader: Reader, ...variant: Variant) => Query {
  const queriesByOrm = new WeakMap<Reader['orm'], Map<string, Query>>();

  return ({ orm }, ...variant) => {
    const key = variant.join(' ');
    const queries = queriesByOrm.get(orm) ?? new Map<string, Query>();
    const query = queries.get(key) ?? buildQuery(orm, ...variant).prepare();
    queriesByOrm.set(orm, queries.set(key, query));
    return query;
  };
}

/** Returns the row of a prepared insert. Each placeholder has the name `prefix + field`. */
export function createPlaceholders<Field extends string>(
  fields: readonly Field[],
  prefix = '',
): Record<Field, Placeholder> {
  const entries = fields.map((field) => [field, sql.placeholder(prefix + field)]);
  return Object.fromEntries(entries);
}

/** Returns the `set` of an upsert that overwrites `fields` with the values of the inserted row. */
export function createUpsertAssignments(fields: readonly string[]): Record<string, SQL> {
  return Object.fromEntries(fields.map((field) => [field, sql`excluded.${sql.identifier(field)}`]));
}
