import { memo, useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { getVerseReference } from '@/quran/references';
import type { Verse, VerseId } from '@/quran/types';

import { ChapterBand } from './ChapterBand';
import { OpeningFrame } from './OpeningFrame';
import {
  canFitPage,
  getTextHeight,
  layOutPage,
  needsScrolling,
  PAGE_MARGIN_LINES,
  type Size,
} from './pageLayout';
import type { Line } from './pageLines';
import { findPageRegions } from './pageRegions';
import { ScreenReaderRegions } from './ScreenReaderRegions';
import { useMushafFontSize } from './useMushafFontSize';
import type { PageContent } from './usePageContent';
import { BasmalaLine, TextLine } from './wordLines';

const LAST_OPENING_PAGE = 2;
/** The distance from the opening pages' frame to their text. */
const FRAME_PADDING = 22;

export interface PageBodyProps {
  content: PageContent;
  viewport: Size;
  selectedVerseId: VerseId | null;
  /** A page that is higher than the viewport scrolls to this verse. */
  targetVerseId: VerseId | null;
  onPressVerse: (verseId: VerseId) => void;
  onOpenVerseActions: (verse: Verse) => void;
  onScrollBeginDrag: () => void;
}

/** Memoized, so that a page turn does not render the words of the two pages again. */
export const PageBody = memo(function PageBody({
  content,
  viewport,
  selectedVerseId,
  targetVerseId,
  onPressVerse,
  onOpenVerseActions,
  onScrollBeginDrag,
}: PageBodyProps): ReactElement {
  const fontSize = useMushafFontSize();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollViewInstance>(null);
  const hasFrame = content.page <= LAST_OPENING_PAGE && fontSize === null && canFitPage(viewport);
  const width = viewport.width - (hasFrame ? 2 * FRAME_PADDING : 0);
  const layout = layOutPage(content.lines, { width, height: viewport.height }, fontSize);
  const { lines, lineWidth, lineHeight } = layout;
  const regions = findPageRegions(lines);

  const target = regions.find((region) => region.verseId === targetVerseId);
  const targetOffset = target && Math.max(Math.floor(target.start) - 1, 0) * lineHeight;
  useEffect(() => {
    if (targetOffset === undefined) return;
    scrollRef.current?.scrollTo({ y: targetOffset, animated: !isMotionReduced });
  }, [targetOffset, isMotionReduced]);

  function openActions(verseId: VerseId): void {
    const verse = content.verses.find(({ id }) => id === verseId);
    if (verse) onOpenVerseActions(verse);
  }

  function renderLine(line: Line, index: number): ReactElement {
    switch (line.kind) {
      case 'heading':
        return (
          <ChapterBand
            key={index}
            chapter={getVerseReference(line.firstVerseId).chapter}
            width={lineWidth}
            lineHeight={lineHeight}
          />
        );
      case 'basmala':
        return <BasmalaLine key={index} line={line} layout={layout} />;
      case 'text':
        return (
          <TextLine
            key={index}
            line={line}
            layout={layout}
            selectedVerseId={selectedVerseId}
            onPressVerse={onPressVerse}
            onOpenVerseActions={openActions}
          />
        );
    }
  }

  const text = (
    <View style={[styles.text, { marginVertical: PAGE_MARGIN_LINES * lineHeight }]}>
      <ScreenReaderRegions
        regions={regions}
        verses={content.verses}
        lineHeight={lineHeight}
        onOpenVerseActions={openActions}
      />
      <View aria-hidden style={styles.lines}>
        {lines.map(renderLine)}
      </View>
    </View>
  );

  return (
    <ScrollView
      ref={scrollRef}
      scrollEnabled={needsScrolling(layout, viewport)}
      onScrollBeginDrag={onScrollBeginDrag}
      contentContainerStyle={styles.content}
    >
      {hasFrame ? (
        <OpeningFrame
          width={lineWidth + 2 * FRAME_PADDING}
          availableHeight={viewport.height}
          textHeight={getTextHeight(layout)}
        >
          {text}
        </OpeningFrame>
      ) : (
        text
      )}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  text: { alignSelf: 'stretch' },
  lines: { alignItems: 'center' },
});
