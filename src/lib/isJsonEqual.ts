/** Compares by value. Objects are equal only when their keys are in the same order. */
export function isJsonEqual(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}
