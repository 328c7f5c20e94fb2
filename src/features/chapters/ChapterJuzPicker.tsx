import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SegmentedControl } from '@/components/SegmentedControl';
import { SHEET_GUTTER } from '@/components/SheetHost';
import { getChapters } from '@/data/chapters';
import type { VerseReference } from '@/quran/types';

import { DestinationList } from './DestinationList';
import { createChapterDestination, useJuzDestinations } from './destinations';

const DIVISIONS = [
  { value: 'chapters', label: 'Chapters' },
  { value: 'juz', label: 'Juz' },
] as const;

interface ChapterJuzPickerProps {
  currentChapter?: number | undefined;
  onSelect: (reference: VerseReference) => void;
}

/** The 114 chapters and the 30 juz, filling the rest of a tall sheet. */
export function ChapterJuzPicker({
  currentChapter = 0,
  onSelect,
}: ChapterJuzPickerProps): ReactElement {
  const [division, setDivision] = useState<'chapters' | 'juz'>('chapters');
  const juzDestinations = useJuzDestinations();
  const isJuz = division === 'juz';
  return (
    <>
      <SegmentedControl
        label="Browse by"
        optionRole="tab"
        options={DIVISIONS}
        value={division}
        onChange={setDivision}
        style={styles.divisions}
      />
      <DestinationList
        key={division}
        destinations={isJuz ? juzDestinations : getChapters().map(createChapterDestination)}
        currentIndex={isJuz ? -1 : currentChapter - 1}
        onSelect={({ reference }) => onSelect(reference)}
      />
    </>
  );
}

const styles = StyleSheet.create({ divisions: { marginTop: 10, marginHorizontal: SHEET_GUTTER } });
