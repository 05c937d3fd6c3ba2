/** Returns the key under which tags must be unique: case and outer spaces are ignored. */
export function getTagKey(tag: string): string {
  return tag.trim().toLowerCase();
}
