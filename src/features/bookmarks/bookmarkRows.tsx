import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { formatDay } from '@/components/formatDay';
import { TranslationExcerpt } from '@/components/TranslationExcerpt';
import type { PageBookmark, VerseBookmark } from '@/data/bookmarks';
import { formatReference, getChapter } from '@/data/chapters';
import { useDatabase } from '@/data/DatabaseContext';
import { useVerse } from '@/data/useVerse';
import { selectPageVerses } from '@/data/verses';
import { getMushafHref, getReaderHref } from '@/features/navigation/hrefs';
import { formatVerseOrnament } from '@/quran/hafs';
import { getVerseReference } from '@/quran/references';
import { getTranslation, SECTION_SHORT_TITLES } from '@/quran/sections';
import type { Language, VerseId } from '@/quran/types';
import { ARABIC_FONT_SIZES } from '@/theme/tokens';

import { BookmarkCard } from './BookmarkCard';

/** Holds a line's height while its text loads. */
const BLANK_LINE = '\u00a0';
/** A page can start with a verse of one word. */
const EXCERPT_VERSE_COUNT = 3;

interface RowProps<Entry> {
  bookmark: Entry;
  isEditing: boolean;
}

export function VerseBookmarkRow({ bookmark, isEditing }: RowProps<VerseBookmark>): ReactElement {
  const { verseId, section, createdAt } = bookmark;
  const reference = getVerseReference(verseId);
  return (
    <BookmarkCard
      bookmark={bookmark}
      href={getReaderHref(section, reference)}
      name={getChapter(reference.chapter).nameLatin}
      number={verseId}
      detail={`${SECTION_SHORT_TITLES[section]} · ${formatDay(createdAt)}`}
      isEditing={isEditing}
    >
      <VerseExcerpt verseId={verseId} language={section} />
    </BookmarkCard>
  );
}

export function PageBookmarkRow({ bookmark, isEditing }: RowProps<PageBookmark>): ReactElement {
  return (
    <BookmarkCard
      bookmark={bookmark}
      href={getMushafHref(bookmark.page)}
      name="Page"
      number={String(bookmark.page)}
      detail={formatDay(bookmark.createdAt)}
      isEditing={isEditing}
    >
      <PageExcerpt page={bookmark.page} />
    </BookmarkCard>
  );
}

function VerseExcerpt({
  verseId,
  language,
}: {
  verseId: VerseId;
  language: Language;
}): ReactElement {
  const verse = useVerse(verseId).data;
  return (
    <>
      <ArabicLine text={verse?.arabic} />
      <TranslationExcerpt
        language={language}
        text={verse ? getTranslation(verse, language) : BLANK_LINE}
      />
    </>
  );
}

function PageExcerpt({ page }: { page: number }): ReactElement {
  const database = useDatabase();
  const verses = useQuery({
    queryKey: ['pageVerses', page],
    queryFn: () => selectPageVerses(database, page),
  }).data;
  const firstVerse = verses?.[0];
  const arabic = verses
    ?.slice(0, EXCERPT_VERSE_COUNT)
    .map((verse) => `${verse.arabic} ${formatVerseOrnament(verse.number)}`)
    .join(' ');
  return (
    <>
      <ArabicLine text={arabic} />
      <AppText variant="caption" fontSize={13.5} color="secondaryText" numberOfLines={1}>
        {firstVerse
          ? `Juz ${firstVerse.juz} · Starts at ${formatReference(firstVerse)}`
          : BLANK_LINE}
      </AppText>
    </>
  );
}

function ArabicLine({ text = BLANK_LINE }: { text: string | undefined }): ReactElement {
  return (
    <AppText variant="quran" fontSize={ARABIC_FONT_SIZES.small} numberOfLines={1}>
      {text}
    </AppText>
  );
}
