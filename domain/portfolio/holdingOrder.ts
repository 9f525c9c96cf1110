/** Returns `holdingIds` with `holdingId` at `index`, which is clamped to the list. */
export function moveHoldingId(
  holdingIds: readonly string[],
  holdingId: string,
  index: number,
): string[] {
  const orderedIds = holdingIds.filter((id) => id !== holdingId);
  orderedIds.splice(Math.max(0, index), 0, holdingId);
  return orderedIds;
}
