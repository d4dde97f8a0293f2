/** When `items` do not fit, the last line is left free to say how many are omitted. */
export function limitLines<Item>(items: Item[], maxLineCount: number) {
  const listedItems = items.length > maxLineCount ? items.slice(0, maxLineCount - 1) : items;
  return { listedItems, omittedCount: items.length - listedItems.length };
}
