/**
 * Whether a query's last attempt failed. Its own isError clears while it tries again, which
 * would make an offline notice flicker.
 */
export function hasFailed(query: { errorUpdatedAt: number; dataUpdatedAt: number }): boolean {
  return query.errorUpdatedAt > query.dataUpdatedAt;
}
