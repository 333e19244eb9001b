/**
 * Keeps an edited text within `limit` Unicode characters by shortening what was
 * typed or pasted, and never the text around it.
 */
export function limitEdit(before: string, after: string, limit: number) {
  const [old, edited] = [Array.from(before), Array.from(after)];
  if (edited.length <= limit) return after;

  const shared = Math.min(old.length, edited.length);
  let head = 0;
  while (head < shared && old[head] === edited[head]) head++;
  let tail = 0;
  while (head + tail < shared && old.at(-1 - tail) === edited.at(-1 - tail)) {
    tail++;
  }
  return [
    ...edited.slice(0, Math.max(head, limit - tail)),
    ...edited.slice(edited.length - tail),
  ].join("");
}
