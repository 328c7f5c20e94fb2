import { toLatinDigits } from '@/quran/digits';
import { MUSHAF_PAGE_COUNT } from '@/quran/references';

/** Spaces, and the direction marks that right-to-left keyboards and pasted text add. */
const IGNORED_CHARACTERS = /[\s\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/.source;
const PAGE_PATTERN = new RegExp(`^${IGNORED_CHARACTERS}*(\\d+)${IGNORED_CHARACTERS}*$`);

/** Parses Latin, Arabic or Urdu digits. Returns null unless they name a page of the Mushaf. */
export function parsePageNumber(text: string): number | null {
  const page = Number(PAGE_PATTERN.exec(toLatinDigits(text))?.[1]);
  return page >= 1 && page <= MUSHAF_PAGE_COUNT ? page : null;
}
