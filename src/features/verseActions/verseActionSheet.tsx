import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkMinus from 'lucide-react-native/icons/bookmark-minus';
import Copy from 'lucide-react-native/icons/copy';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Play from 'lucide-react-native/icons/play';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ActionRow } from '@/components/ActionRow';
import { Divider } from '@/components/Divider';
import type { IconGlyph } from '@/components/Icon';
import { SheetHeader } from '@/components/SheetHeader';
import { closeSheet, openSheet } from '@/components/sheetStore';
import { TranslationExcerpt } from '@/components/TranslationExcerpt';
import { formatReference, getChapter } from '@/data/chapters';
import { playFromVerse } from '@/features/audio/playbackActions';
import { useIsVerseBookmarked, useToggleVerseBookmark } from '@/features/bookmarks/useBookmarks';
import { getNoteHref } from '@/features/navigation/hrefs';
import { useHasNote } from '@/features/notes/useNotes';
import { useSettings } from '@/features/preferences/settingsStore';
import { getSectionLanguage, getTranslation } from '@/quran/sections';
import { formatVerseShareText } from '@/quran/shareText';
import type { Section, Verse } from '@/quran/types';

import { copyText, useShareText } from './textSharing';
import { useOpenCommentary } from './useOpenCommentary';

interface VerseActionsProps {
  verse: Verse;
  section: Section;
  /** Replaces opening the commentary as a new screen, for a caller that already shows it. */
  onOpenCommentary?: () => void;
}

export function openVerseActions({
  onClose,
  ...props
}: VerseActionsProps & { onClose?: () => void }): void {
  openSheet({
    label: `Actions for ${formatReference(props.verse)}`,
    content: <VerseActions {...props} />,
    ...(onClose && { onClose }),
  });
}

function VerseActions({ verse, section, onOpenCommentary }: VerseActionsProps): ReactElement {
  const defaultLanguage = useSettings((settings) => settings.defaultLanguage);
  const isBookmarked = useIsVerseBookmarked(verse.id);
  const hasNote = useHasNote(verse.id);
  const toggleBookmark = useToggleVerseBookmark();
  const shareText = useShareText();

  const language = section === 'mushaf' ? defaultLanguage : getSectionLanguage(section);
  const openCommentary = useOpenCommentary(language, verse);
  const text = formatVerseShareText(verse, language, getChapter(verse.chapter).nameLatin);
  const actions: { label: string; glyph: IconGlyph; run: () => void }[] = [
    {
      label: isBookmarked ? 'Unbookmark' : 'Bookmark',
      glyph: isBookmarked ? BookmarkMinus : Bookmark,
      run: () => toggleBookmark(verse.id, language),
    },
    {
      label: hasNote ? 'Edit note' : 'Add note',
      glyph: NotebookPen,
      run: () => router.push(getNoteHref(verse)),
    },
    { label: 'Share', glyph: Share2, run: () => shareText(text) },
    { label: 'Copy', glyph: Copy, run: () => void copyText(text) },
    {
      label: 'Open commentary',
      glyph: ScrollText,
      run: onOpenCommentary ?? openCommentary,
    },
    { label: 'Play from here', glyph: Play, run: () => void playFromVerse(verse) },
  ];

  return (
    <>
      <SheetHeader title={formatReference(verse)}>
        <TranslationExcerpt language={language} text={getTranslation(verse, language)} />
      </SheetHeader>
      <Divider style={styles.divider} />
      {actions.map(({ label, glyph, run }) => (
        <ActionRow
          key={label}
          label={label}
          glyph={glyph}
          onPress={() => {
            closeSheet();
            run();
          }}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ divider: { marginBottom: 6 } });
