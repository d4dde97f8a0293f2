/** The first letters of the first and the last word: "Jan Maria Nowak" gives "JN". */
export function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => [...word].slice(0, 1));
  return [...letters.slice(0, 1), ...letters.slice(1).slice(-1)].join('').toUpperCase();
}
