interface Forwardable {
  id: string;
  deletedAt: string | null;
  replacedById: string | null;
}

/** The live category or tag that an id stands for: itself, or what replaced it. Null when there is none. */
export function followForwarding<T extends Forwardable>(
  byId: ReadonlyMap<string, T>,
  id: string | null,
): T | null {
  let row = id === null ? undefined : byId.get(id);
  // Two devices can each replace the other's category, so a chain may loop.
  for (let hops = 0; row?.deletedAt && hops < byId.size; hops++) {
    row = row.replacedById === null ? undefined : byId.get(row.replacedById);
  }
  return row && !row.deletedAt ? row : null;
}

export function forwardIds<T extends Forwardable>(
  byId: ReadonlyMap<string, T>,
  ids: readonly string[],
): string[] {
  return [...new Set(ids.flatMap((id) => followForwarding(byId, id)?.id ?? []))];
}
