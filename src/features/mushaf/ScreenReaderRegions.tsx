import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { formatReference, getChapter } from '@/data/chapters';
import { getVerseReference } from '@/quran/references';
import type { Verse, VerseId } from '@/quran/types';

import type { PageRegion } from './pageRegions';

interface ScreenReaderRegionsProps {
  regions: PageRegion[];
  verses: Verse[];
  lineHeight: number;
  onOpenVerseActions: (verseId: VerseId) => void;
}

/** Invisible elements behind a page's words, so that it is read by verse and not by word. */
export function ScreenReaderRegions({
  regions,
  verses,
  lineHeight,
  onOpenVerseActions,
}: ScreenReaderRegionsProps): ReactElement[] {
  return regions.map(({ kind, verseId, start, end }) => {
    const style = [styles.region, { top: start * lineHeight, height: (end - start) * lineHeight }];
    const reference = getVerseReference(verseId);
    if (kind === 'heading') {
      const label = `Chapter ${reference.chapter}, ${getChapter(reference.chapter).nameLatin}`;
      return <View key={start} accessible role="heading" aria-label={label} style={style} />;
    }
    if (kind === 'basmala') {
      return <View key={start} accessible role="img" aria-label="Bismillah" style={style} />;
    }
    const arabic = verses.find((verse) => verse.id === verseId)?.arabicSimple;
    return (
      <Pressable
        key={start}
        role="button"
        aria-label={`${formatReference(reference)}. ${arabic}`}
        accessibilityHint="Opens the verse's actions"
        onPress={() => onOpenVerseActions(verseId)}
        // Without this, VoiceOver sends a touch, which the words in front would receive.
        onAccessibilityTap={() => onOpenVerseActions(verseId)}
        style={style}
      />
    );
  });
}

const styles = StyleSheet.create({ region: { position: 'absolute', left: 0, right: 0 } });
