/** Returns a copy of `ids` with `id` added, or removed when it was present. */
export function toggleMember(ids: ReadonlySet<string>, id: string): Set<string> {
  const toggledIds = new Set(ids);
  if (!toggledIds.delete(id)) toggledIds.add(id);
  return toggledIds;
}
