import { type Placeholder, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

type List = string[] | Placeholder;

const jsonEncoder = { mapToDriverValue: (values: List): string => JSON.stringify(values) };

/**
 * Returns a table with one row per item, in the column `value`. The list is a single parameter, so
 * its length changes neither the statement nor the time that Drizzle takes to build it.
 */
export function bindList(values: List): SQL {
  return sql`json_each(${sql.param(values, jsonEncoder)})`;
}

/** Like `inArray`, through `bindList`. */
export function isOneOf(expression: SQLWrapper, values: List): SQL {
  return sql`${expression} in (select value from ${bindList(values)})`;
}
