import { buildPhoneticPatterns, type PhoneticPatterns } from '@/quran/phoneticPatterns';
import type { VerseId } from '@/quran/types';

import type { SqlExecutor } from './database';

export interface PhoneticMatch {
  verseId: VerseId;
  firstWordIndex: number;
  /** Inclusive. A match that continues into the next verse ends at the last word of `verseId`. */
  lastWordIndex: number;
}

export interface PhoneticPage {
  total: number;
  matches: PhoneticMatch[];
}

interface VerseSpan {
  verseId: VerseId;
  start: number;
  end: number;
}

/** Every verse's key on its own line, in Quran order, and the position of each line. */
interface KeyText {
  text: string;
  verses: VerseSpan[];
}

interface Candidate {
  verse: VerseSpan;
  /** Positions in the key text; `end` is exclusive. */
  start: number;
  end: number;
  refinementCount: number;
}

const keyTexts = new WeakMap<SqlExecutor, KeyText>();

async function loadKeyText(database: SqlExecutor): Promise<KeyText> {
  const cachedKeyText = keyTexts.get(database);
  if (cachedKeyText) return cachedKeyText;

  const rows = await database.selectAll<{ verseId: VerseId; key: string }>(
    'SELECT id AS verseId, phonetic_key AS key FROM verses ORDER BY verse_index',
  );
  let end = -1;
  const verses = rows.map(({ verseId, key }) => {
    const start = end + 1;
    end = start + key.length;
    return { verseId, start, end };
  });
  const keyText = { text: rows.map(({ key }) => `${key}\n`).join(''), verses };
  keyTexts.set(database, keyText);
  return keyText;
}

/** Narrows a skeleton match to the match of the strictest pattern that starts in the same verse. */
function refineCandidate(text: string, candidate: Candidate, refinements: RegExp[]): Candidate {
  const { verse } = candidate;
  const lastLineEnd = text.indexOf('\n', candidate.end);
  const lines = text.slice(verse.start, lastLineEnd + 1);
  let best = candidate;
  for (const pattern of refinements) {
    const match = pattern.exec(lines);
    if (!match || verse.start + match.index >= verse.end) break;
    const start = verse.start + match.index;
    const refinementCount = best.refinementCount + 1;
    best = { verse, start, end: start + match[0].length, refinementCount };
  }
  return best;
}

/** Returns one candidate for each verse in which the skeleton starts, in Quran order. */
function findCandidates({ text, verses }: KeyText, patterns: PhoneticPatterns): Candidate[] {
  const { skeleton, refinements } = patterns;
  const candidates: Candidate[] = [];
  let match = skeleton.exec(text);
  for (const verse of verses) {
    if (!match) break;
    if (match.index >= verse.end) continue;
    const candidate = { verse, start: match.index, end: skeleton.lastIndex, refinementCount: 0 };
    candidates.push(refineCandidate(text, candidate, refinements));
    skeleton.lastIndex = verse.end;
    match = skeleton.exec(text);
  }
  return candidates;
}

function convertToMatch(text: string, { verse, start, end }: Candidate): PhoneticMatch {
  const getWordIndex = (position: number): number =>
    text.slice(verse.start, Math.min(position, verse.end)).split(' ').length - 1;
  return {
    verseId: verse.verseId,
    firstWordIndex: getWordIndex(start),
    lastWordIndex: getWordIndex(end),
  };
}

/**
 * Finds the verses whose keys contain the consonant skeleton of `reducedQuery`, a result of
 * `reducePhoneticQuery`. Matches that agree in vowels come first, and ties keep Quran order.
 */
export async function searchPhoneticKeys(
  database: SqlExecutor,
  reducedQuery: string,
  { offset, limit }: { offset: number; limit: number },
): Promise<PhoneticPage> {
  if (reducedQuery === '') return { total: 0, matches: [] };

  const keyText = await loadKeyText(database);
  const candidates = findCandidates(keyText, buildPhoneticPatterns(reducedQuery)).sort(
    (first, second) => second.refinementCount - first.refinementCount || first.start - second.start,
  );
  const page = candidates.slice(offset, offset + limit);
  return {
    total: candidates.length,
    matches: page.map((candidate) => convertToMatch(keyText.text, candidate)),
  };
}
