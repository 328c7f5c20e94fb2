import { getChapters } from '@/data/chapters';
import { createFilterTerms } from '@/data/noteFilterText';
import type { NoteFilterText, NoteSummary } from '@/data/notes';
import { normalizeText } from '@/quran/normalize';
import { formatVerseId, getVerseReference } from '@/quran/references';
import type { VerseId } from '@/quran/types';
import { parseVerseQuery } from '@/quran/verseQuery';

/** Any other symbol makes a filter plain text, so "100%" does not find chapter 100. */
const REFERENCE_CHARACTERS = /^[\p{L}\p{M}\p{Nd}\p{Cf}\s:.'‘’-]+$/u;

/** Returns the notes whose text or reference matches `filter`, in their given order. */
export function filterNotes(
  notes: NoteSummary[],
  filterTexts: NoteFilterText[],
  filter: string,
): NoteSummary[] {
  const terms = createFilterTerms(filter);
  if (terms.length === 0) return notes;
  const textMatches = new Set(
    filterTexts
      .filter(({ filterText }) => terms.every((term) => filterText.includes(term)))
      .map(({ verseId }) => verseId),
  );
  const isReference = REFERENCE_CHARACTERS.test(filter) && normalizeText(filter) !== '';
  if (!isReference) return notes.filter(({ verseId }) => textMatches.has(verseId));

  const matchesReference = createReferenceMatcher(filter);
  const matches = notes.filter(
    ({ verseId }) => textMatches.has(verseId) || matchesReference(verseId),
  );
  return matches.length > 0 ? matches : filterByVerseQuery(notes, filter);
}

/** Matches a reference as the list shows it, or with its Arabic name, from the start of a word. */
function createReferenceMatcher(filter: string): (verseId: VerseId) => boolean {
  const normalizedFilter = normalizeText(filter);
  const chapterNames = getChapters().map(({ nameArabic, nameLatin }) =>
    normalizeText(`${nameArabic} ${nameLatin}`),
  );
  return (verseId) => {
    const { chapter, number } = getVerseReference(verseId);
    return ` ${chapterNames[chapter - 1]} ${chapter} ${number}`.includes(` ${normalizedFilter}`);
  };
}

/** Accepts other spellings, such as "Yaseen". These are loose, so they only replace an empty result. */
function filterByVerseQuery(notes: NoteSummary[], filter: string): NoteSummary[] {
  const query = parseVerseQuery(filter, getChapters());
  if (query.kind === 'verse') {
    return notes.filter(({ verseId }) => verseId === formatVerseId(query.reference));
  }
  const chapterIds = query.kind === 'chapters' ? query.chapters.map(({ id }) => id) : [];
  return notes.filter(({ verseId }) => chapterIds.includes(getVerseReference(verseId).chapter));
}
