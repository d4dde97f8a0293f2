const polishCollator = new Intl.Collator('pl');

/** Polish alphabetical order, which the database's collation may not provide. */
export function compareDisplayNames(left: { displayName: string }, right: { displayName: string }) {
  return polishCollator.compare(left.displayName, right.displayName);
}
