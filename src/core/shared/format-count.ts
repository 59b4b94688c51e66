/** For a `noun` whose plural adds an s: "1 page", "4 pages". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}
