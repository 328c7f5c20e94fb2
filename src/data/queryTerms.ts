import type { TextScope } from '@/quran/searchResults';
import type { QueryTerm, TextQuery } from '@/quran/textMatching';

import type { SqlExecutor } from './database';
import { ENGLISH_SCOPES, FORM_LANGUAGES, type FormLanguage } from './contentSchema';

/** The last word of a query may be incomplete. A shorter prefix would match too many words. */
const MIN_PREFIX_LENGTH = 3;

interface VariantRow {
  word: string;
  token: string;
}

/** Looks up the tokens that each of the normalized `words` matches in `scope`. */
export async function buildTextQuery(
  database: SqlExecutor,
  words: readonly string[],
  scope: TextScope,
): Promise<TextQuery> {
  const distinctWords = [...new Set(words)];
  const lastWord = words.at(-1) ?? '';
  const isRepeated = words.indexOf(lastWord) < words.length - 1;
  const prefix = lastWord.length >= MIN_PREFIX_LENGTH && !isRepeated ? lastWord : null;
  const formLanguage = FORM_LANGUAGES[scope];
  const variantRows = [
    ...(ENGLISH_SCOPES.includes(scope) ? await selectInflections(database, distinctWords) : []),
    ...(formLanguage ? await selectFormTokens(database, formLanguage, distinctWords, prefix) : []),
  ];
  const terms = distinctWords.map((word): QueryTerm => ({
    word,
    variants: variantRows
      .filter((row) => row.word === word && row.token !== word)
      .map(({ token }) => token),
    isPrefix: word === prefix,
  }));
  return { words, terms };
}

/** Makes any text a plain string of FTS5's query syntax, so that `NEAR` or `*` is no operator. */
export function quoteFtsString(text: string): string {
  return `"${text.replace(/"/g, '""')}"`;
}

/** Returns the FTS5 expression that matches a term's word, its variants and its completions. */
export function formatLooseTerm({ word, variants, isPrefix }: QueryTerm): string {
  const typedWord = `${quoteFtsString(word)}${isPrefix ? '*' : ''}`;
  return `(${[typedWord, ...variants.map(quoteFtsString)].join(' OR ')})`;
}

function selectInflections(database: SqlExecutor, words: string[]): Promise<VariantRow[]> {
  return database.selectAll<VariantRow>(
    `SELECT word.value AS word, token FROM json_each(?) AS word
     CROSS JOIN search_english_tokens WHERE search_english_tokens MATCH '"' || word.value || '"'`,
    [JSON.stringify(words.filter((word) => /^[a-z]+$/.test(word)))],
  );
}

function selectFormTokens(
  database: SqlExecutor,
  language: FormLanguage,
  words: string[],
  prefix: string | null,
): Promise<VariantRow[]> {
  return database.selectAll<VariantRow>(
    `SELECT form AS word, token FROM search_word_forms
     WHERE language = ? AND form IN (SELECT value FROM json_each(?))
     UNION
     SELECT ?, token FROM search_word_forms
     WHERE language = ? AND form BETWEEN ? AND ? || char(0x10ffff)`,
    [language, JSON.stringify(words), prefix, language, prefix, prefix],
  );
}
