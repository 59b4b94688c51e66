import type { Score } from "./score";
import { foldText, sortByName } from "./text-keys";

export type CategoryField = "genre" | "instrument";

export interface Category {
  name: string;
  scoreCount: number;
}

/** The values of `field` in use, in name order. Spellings that differ in case or accents are one category. */
export function listCategories(scores: Iterable<Score>, field: CategoryField): Category[] {
  const countsByName = new Map<string, number>();
  for (const { [field]: name } of scores) {
    if (name !== null) countsByName.set(name, (countsByName.get(name) ?? 0) + 1);
  }
  const categoriesByKey = new Map<string, Category>();
  for (const [name, scoreCount] of countsByName) {
    const category = categoriesByKey.get(foldText(name)) ?? { name, scoreCount: 0 };
    categoriesByKey.set(foldText(name), { ...category, scoreCount: category.scoreCount + scoreCount });
  }
  return sortByName(categoriesByKey.values(), ({ name }) => name);
}

/** Returns the spelling that `scores` already use for `name`, or `name` if it is new. */
export function resolveCategoryName(scores: Iterable<Score>, field: CategoryField, name: string | null): string | null {
  if (name === null) return null;
  const key = foldText(name);
  return listCategories(scores, field).find((category) => foldText(category.name) === key)?.name ?? name;
}

/** The names that contain `text` without being it, the most used first. */
export function suggestCategoryNames(categories: readonly Category[], text: string): string[] {
  const key = foldText(text.trim());
  return categories
    .filter(({ name }) => name !== text && foldText(name).includes(key))
    .sort((first, second) => second.scoreCount - first.scoreCount)
    .map(({ name }) => name);
}
