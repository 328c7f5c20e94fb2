import type { VerseId } from './types';

/** In All, a verse that matches equally in several texts is shown in the first of these. */
export const VERSE_SCOPES = ['ar', 'en', 'ur', 'roman'] as const;
export const TAFSEER_SCOPES = ['tafseerEn', 'tafseerUr'] as const;
export const TEXT_SCOPES = [...VERSE_SCOPES, ...TAFSEER_SCOPES] as const;
export const SEARCH_SCOPES = ['all', ...TEXT_SCOPES] as const;

export type VerseScope = (typeof VERSE_SCOPES)[number];
export type TafseerScope = (typeof TAFSEER_SCOPES)[number];
export type TextScope = (typeof TEXT_SCOPES)[number];
export type SearchScope = (typeof SEARCH_SCOPES)[number];

export interface SearchItem {
  /** The verse, or the first verse of the commentary block. */
  ref: VerseId;
  kind: 'verse' | 'tafseer';
  scope: TextScope;
  /** HTML-escaped display text, with the matched words in `<em>`. */
  snippet: string;
  block?: { id: string; toVerse: number; paragraphIndex: number };
}

export interface SearchResults {
  items: SearchItem[];
  total: number;
  /** The query that was searched in place of a misspelled one. */
  correctedQuery?: string;
}

/** A query in the form that both indexes take. */
export interface SearchRequest {
  /** Normalized text or, with `phonetic`, the reduced phonetic query. */
  q: string;
  scope: SearchScope;
  phonetic: boolean;
  offset: number;
  limit: number;
}

export function isTafseerScope(scope: TextScope): scope is TafseerScope {
  return scope === 'tafseerEn' || scope === 'tafseerUr';
}
