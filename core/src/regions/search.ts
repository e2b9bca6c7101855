import { regionOf, type ListedRegion } from './list';
import { searchEntries, type SearchEntry } from './searchEntries';
import { searchKey } from './searchKey';

export interface RegionMatch extends ListedRegion {
  /** The city that matched, when the region's own name did not. */
  city: string | null;
}

/** What can make an entry match, from the best reason to the weakest. */
function reasonsToMatch(query: string): ((entry: SearchEntry) => boolean)[] {
  const wordStart = ` ${query}`;
  const wordStarts = query.split(' ').map(word => ` ${word}`);
  const hasEveryWord = (words: string) => wordStarts.every(start => words.includes(start));
  return [
    entry => entry.key === query,
    entry => entry.city === null && entry.countryKeys.includes(query),
    entry => entry.key.startsWith(query),
    entry => entry.key.includes(wordStart),
    // A name with its region or country: "portland maine", "london canada".
    entry => query.startsWith(`${entry.key} `) && hasEveryWord(entry.words),
    entry => hasEveryWord(entry.words),
  ];
}

/** Finds regions by their name, country or cities: exact matches first, then the most populous. */
export function searchRegions(text: string, limit = 50): RegionMatch[] {
  const query = searchKey(text);
  if (!query) return [];

  const firstWord = ` ${query.split(' ')[0]}`;
  const candidates = searchEntries().filter(entry => entry.words.includes(firstWord));
  const cityByRow = new Map<string, string | null>();
  for (const matches of reasonsToMatch(query)) {
    for (const entry of candidates) {
      if (cityByRow.size >= limit) break;
      if (matches(entry) && !cityByRow.has(entry.row)) cityByRow.set(entry.row, entry.city);
    }
  }
  return [...cityByRow].map(([row, city]) => ({ ...regionOf(row), city }));
}

/** Does the first search's one-time work ahead of it, so that no keystroke has to. */
export function prepareRegionSearch(): void {
  searchEntries();
}
