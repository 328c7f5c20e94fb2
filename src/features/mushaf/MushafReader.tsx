import { useFocusEffect } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Shrink from 'lucide-react-native/icons/shrink';
import { useCallback, useDeferredValue, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { useSavePosition } from '@/features/position/positionStore';
import { useUpdateSettings } from '@/features/preferences/settingsStore';
import { FollowPill } from '@/features/reader/FollowPill';
import { openVerseActions } from '@/features/verseActions/verseActionSheet';
import { MUSHAF_PAGE_COUNT } from '@/quran/references';
import type { Verse, VerseId } from '@/quran/types';
import { useServices } from '@/services/ServicesContext';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/tokens';

import { MushafFooter } from './MushafFooter';
import { MushafHeader } from './MushafHeader';
import { MushafPage } from './MushafPage';
import { layOutPage, needsScrolling, type Size } from './pageLayout';
import { useMushafFontSize } from './useMushafFontSize';
import { useMushafLocation, type MushafLocation } from './useMushafLocation';
import { usePageContent, type PageContent } from './usePageContent';

interface MushafReaderProps {
  initialLocation: MushafLocation;
  /** The playing verse if it is on the opened page, otherwise any verse of that page. */
  openedVerseId: VerseId;
}

export function MushafReader({ initialLocation, openedVerseId }: MushafReaderProps): ReactElement {
  const { Pager, haptics } = useServices();
  const updateSettings = useUpdateSettings();
  const fontSize = useMushafFontSize();
  const [viewport, setViewport] = useState<Size | null>(null);
  const { location, follow, goToPage, goToVerse, setSelection, ...navigation } = useMushafLocation(
    initialLocation,
    openedVerseId,
  );
  const { page } = location;
  const { data: content } = usePageContent(page);
  const layout = content && viewport && layOutPage(content.lines, viewport, fontSize);
  const selectedVerse = content?.verses.find((verse) => verse.id === location.selectedVerseId);
  // After a jump, the neighbouring pages wait until the page itself has been drawn.
  const drawnPage = useDeferredValue(page, null);
  useSavePage(content);

  const openActions = useCallback(
    (verse: Verse) => {
      haptics.playImpact();
      openVerseActions({ verse, section: 'mushaf', onClose: () => setSelection(null) });
      setSelection(verse.id);
    },
    [haptics, setSelection],
  );

  function renderPage(pageIndex: number): ReactNode {
    const isCurrent = pageIndex + 1 === page;
    const isDeferred = !isCurrent && (drawnPage === null || Math.abs(drawnPage - page) > 1);
    if (!viewport || isDeferred) return null;
    return (
      <MushafPage
        page={pageIndex + 1}
        isCurrent={isCurrent}
        viewport={viewport}
        selectedVerseId={isCurrent ? location.selectedVerseId : null}
        targetVerseId={isCurrent ? location.targetVerseId : null}
        onPressVerse={navigation.toggleSelection}
        onOpenVerseActions={openActions}
        onScrollBeginDrag={navigation.handleManualScroll}
      />
    );
  }

  function renderFooterAction(): ReactNode {
    const buttonProps = { variant: 'secondary', maxFontScale: COMPACT_MAX_FONT_SCALE } as const;
    if (selectedVerse) {
      const label = `Verse ${selectedVerse.id}`;
      const onPress = (): void => openActions(selectedVerse);
      return <Button {...buttonProps} label={label} glyph={Ellipsis} onPress={onPress} />;
    }
    if (follow.unfollowedVerseId !== null) {
      return <FollowPill verseId={follow.unfollowedVerseId} onPress={follow.resumeFollowing} />;
    }
    if (layout?.isWrapped) {
      const onPress = (): void => updateSettings({ mushafFitPage: true });
      return <Button {...buttonProps} label="Fit page" glyph={Shrink} onPress={onPress} />;
    }
    return null;
  }

  return (
    <>
      <MushafHeader
        page={page}
        verse={selectedVerse ?? content?.verses[0]}
        onSelectPage={goToPage}
        onSelectVerse={goToVerse}
      />
      <View
        testID="mushaf-viewport"
        style={styles.viewport}
        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
      >
        <Pager
          pageCount={MUSHAF_PAGE_COUNT}
          pageIndex={page - 1}
          onSwipe={(pageIndex) => goToPage(pageIndex + 1)}
          renderPage={renderPage}
        />
      </View>
      <MushafFooter
        page={page}
        onSelectPage={goToPage}
        hasDivider={layout && viewport ? needsScrolling(layout, viewport) : false}
        action={renderFooterAction()}
      />
    </>
  );
}

/** Saves the page for Continue reading, also on returning to it from another section. */
function useSavePage(content: PageContent | undefined): void {
  const savePosition = useSavePosition();
  useFocusEffect(
    useCallback(() => {
      if (!content) return;
      const { page, verses } = content;
      savePosition({ section: 'mushaf', verseId: verses[0].id, page, paragraphIndex: null });
    }, [content, savePosition]),
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1 } });
