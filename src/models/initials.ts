/** The first letters of the first and the last word: "Jan Maria Nowak" gives "JN". */
export function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => [...word].slice(0, 1));
  return [...letters.slice(0, 1), ...letters.slice(1).slice(-1)].join('').toUpperCase();
}

/** Adds the last word's second letter where one of `allNames` has the same initials: "MKo". */
export function getDistinctInitials(name: string, allNames: string[]): string {
  const initials = getInitials(name);
  const isShared = allNames.some((other) => other !== name && getInitials(other) === initials);
  const [, secondLetter = ''] = name.trim().split(/\s+/).at(-1) ?? '';
  return isShared ? initials + secondLetter.toLowerCase() : initials;
}
