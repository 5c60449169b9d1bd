/** Joins the distinct, non-blank `parts` as lines. */
export function joinNotes(parts: readonly (string | null | undefined)[]): string {
  return [...new Set(parts.map((part) => part?.trim()))].filter(Boolean).join('\n');
}
