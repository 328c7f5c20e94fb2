import { useQuery } from '@tanstack/react-query';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import type { ReactElement } from 'react';

import { HeaderBar } from '@/components/HeaderBar';
import { IconButton } from '@/components/IconButton';
import { getChapter } from '@/data/chapters';
import { useDatabase } from '@/data/DatabaseContext';
import { selectJuzFirstVerses } from '@/data/verses';
import { ChapterDownloadButton } from '@/features/audio/ChapterDownloadButton';
import { ChapterPlayButton } from '@/features/audio/ChapterPlayButton';
import { openGoToVerse } from '@/features/chapters/goToVerseSheet';
import { goBack } from '@/features/navigation/goBack';
import { getVerseIndex } from '@/quran/references';
import { SECTION_AUTHORS, SECTION_TITLES, isTafseerSection } from '@/quran/sections';

import { openDisplaySheet } from './displaySheet';
import { findStopIndex } from './rail/railGeometry';
import { useReaderState, useReaderStore } from './readerStore';
import { useUndoableJump } from './useUndoableJump';

function useCurrentJuz(): number | undefined {
  const database = useDatabase();
  const juzStarts = useQuery({
    queryKey: ['juzStartIndexes'],
    queryFn: async () => (await selectJuzFirstVerses(database)).map(getVerseIndex),
  }).data;
  return useReaderState(
    ({ position }) => juzStarts && findStopIndex(juzStarts, getVerseIndex(position)) + 1,
  );
}

export function ReaderHeader(): ReactElement {
  const store = useReaderStore();
  const section = useReaderState((state) => state.target.section);
  const chapter = useReaderState((state) => state.target.chapter);
  const jumpWithUndo = useUndoableJump();
  const juz = useCurrentJuz();
  const detail = isTafseerSection(section) ? SECTION_AUTHORS[section] : juz && `Juz ${juz}`;

  return (
    <HeaderBar
      title={getChapter(chapter).nameLatin}
      subtitle={[SECTION_TITLES[section], detail].filter(Boolean).join(' · ')}
      onBack={goBack}
      titleAction={{
        label: 'Go to chapter or verse',
        onPress: () => openGoToVerse({ currentChapter: chapter, onSelect: jumpWithUndo }),
      }}
    >
      <ChapterPlayButton chapter={chapter} />
      <ChapterDownloadButton chapter={chapter} />
      <IconButton label="Display" glyph={ALargeSmall} onPress={() => openDisplaySheet(store)} />
    </HeaderBar>
  );
}
