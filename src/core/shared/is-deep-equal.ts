/** Compares JSON values whose keys are in the same order, as those of one zod schema are. */
export function isDeepEqual<Value>(first: Value, second: Value): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}
