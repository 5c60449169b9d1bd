/** BG Stats is absent: each of its libraries has its own UUID for the same game or person. */
const GLOBAL_ID_PREFIXES = ['bgg:', 'bgg-user:'];

/** True if the ids prove that two records differ, whatever their names. */
export function areSourceIdsConflicting(left: string[], right: string[]): boolean {
  return GLOBAL_ID_PREFIXES.some((prefix) => {
    const leftIds = left.filter((id) => id.startsWith(prefix));
    const rightIds = right.filter((id) => id.startsWith(prefix));
    return leftIds.length > 0 && rightIds.length > 0 && !leftIds.some((id) => right.includes(id));
  });
}
