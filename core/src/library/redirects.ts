interface MergeableRecord {
  id: string;
  mergedInto: string | null;
}

/** The id of each merged record, mapped to the id of the record that it now reads as. */
export type Redirects = ReadonlyMap<string, string>;

export function computeRedirects(records: ReadonlyMap<string, MergeableRecord>): Redirects {
  const redirects = new Map<string, string>();
  for (const record of records.values()) {
    if (record.mergedInto === null) continue;
    const survivorId = findSurvivorId(records, record);
    if (survivorId !== record.id) redirects.set(record.id, survivorId);
  }
  return redirects;
}

export function resolveId(redirects: Redirects, id: string): string {
  return redirects.get(id) ?? id;
}

/** Follows `mergedInto` to the last record that is present. In a cycle, the lowest id survives. */
function findSurvivorId(
  records: ReadonlyMap<string, MergeableRecord>,
  start: MergeableRecord,
): string {
  const visitedIds: string[] = [];
  let current = start;
  while (!visitedIds.includes(current.id)) {
    visitedIds.push(current.id);
    const next = current.mergedInto === null ? undefined : records.get(current.mergedInto);
    if (!next) return current.id;
    current = next;
  }
  const cycleIds = visitedIds.slice(visitedIds.indexOf(current.id));
  return cycleIds.reduce((lowestId, id) => (id < lowestId ? id : lowestId));
}
