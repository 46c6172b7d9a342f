/** A rejection handler for work whose failure must not interrupt the caller. */
export function ignoreError(): undefined {
  return undefined;
}
