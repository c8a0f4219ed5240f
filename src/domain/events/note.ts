/** Cuts `note` to `maxLength` UTF-16 units, without leaving half of a surrogate pair. */
export function truncateNote(note: string, maxLength: number): string {
  return note.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');
}
