export function toggled(ids: ReadonlySet<string> | undefined, id: string): ReadonlySet<string> {
  const after = new Set(ids);
  return after.delete(id) ? after : after.add(id);
}
