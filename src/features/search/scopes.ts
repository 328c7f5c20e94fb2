import { SEARCH_SCOPES, type SearchScope } from '@/quran/searchResults';
import { SECTION_SHORT_TITLES } from '@/quran/sections';

export const SCOPE_LABELS: Record<SearchScope, string> = {
  ...SECTION_SHORT_TITLES,
  all: 'All',
  ar: 'Arabic',
  roman: 'Roman Urdu',
};

export const SCOPE_OPTIONS = SEARCH_SCOPES.map((value) => ({ value, label: SCOPE_LABELS[value] }));
