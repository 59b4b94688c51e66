/** Letters and signs that Unicode does not decompose, with what a person types for them. */
const REPLACEMENTS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  ı: "i",
  ς: "σ",
  "♭": "b",
  "♯": "#",
  "‘": "'",
  "’": "'",
  "“": '"',
  "”": '"',
  "–": "-",
  "—": "-",
};
const NON_ASCII_PATTERN = /[^ -~]/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const NUMBER_KEY_LENGTH = 10;

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, " ").trim();
}

/** Cuts `text` to at most `maxLength` UTF-16 units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text
    .slice(0, maxLength)
    .replace(/[\ud800-\udbff]$/, "")
    .trim();
}

/** Removes case and accents, so that "Dvořák" equals "dvorak". */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  // Hermes calls the platform to normalise, which is slow enough to skip for plain text.
  if (!NON_ASCII_PATTERN.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText
    .normalize("NFD")
    .replace(COMBINING_MARK_PATTERN, "")
    .replace(/[^ -~]/g, (character) => REPLACEMENTS[character] ?? character);
}

/** Pads the numbers in `foldedText`, so that comparing keys with `<` puts "etude 2" before "etude 10". */
export function createSortKey(foldedText: string): string {
  return foldedText.replace(/^["'([]+/, "").replace(/\d+/g, (digits) => digits.padStart(NUMBER_KEY_LENGTH, "0"));
}

export function compareKeys(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Returns a copy of `items` in the order in which a person would list their names. */
export function sortByName<Item>(items: Iterable<Item>, getName: (item: Item) => string): Item[] {
  return Array.from(items, (item) => ({ item, key: createSortKey(foldText(getName(item))) }))
    .sort((first, second) => compareKeys(first.key, second.key))
    .map(({ item }) => item);
}
