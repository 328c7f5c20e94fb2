import { useIsFocused } from 'expo-router';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorState, LoadingState } from '@/components/states';
import { usePlayingVerseId } from '@/features/audio/usePlayback';
import { formatVerseId, getVerseReference } from '@/quran/references';
import type { VerseId } from '@/quran/types';
import { MAX_CONTENT_WIDTH } from '@/theme/tokens';

import { FloatingControls } from './FloatingControls';
import { FollowPill } from './FollowPill';
import { AnchoredList, type AnchoredListHandle } from './list/AnchoredList';
import { JumpRail } from './rail/JumpRail';
import type { RailStops } from './rail/railGeometry';
import type { ReaderContent, ReaderContentQuery } from './readerContent';
import type { ReaderRow } from './readerRows';
import { useReaderStore } from './readerStore';
import { useListAnchor } from './useListAnchor';
import { usePlaybackFollow } from './usePlaybackFollow';
import { usePositionSaving } from './usePositionSaving';

interface ReaderViewProps<Row> {
  query: ReaderContentQuery<Row>;
  stops: RailStops | undefined;
  unitName: 'verse' | 'passage';
  /** Must be stable, or every row renders again with this view. */
  renderRow: (row: Row) => ReactElement;
  isRowOfVerse: (row: Row, verseNumber: number) => boolean;
  /** A long press on a row's edge, under the rail's touch area. */
  onLongPressRow?: (row: Row) => void;
  /** Reads a chapter ahead of a jump, while the finger on the rail rests on it. */
  prefetchChapter?: (chapter: number) => void;
  /** A bar that floats at the bottom, for the row at the top of the list. */
  renderBar?: (topRow: Row) => ReactNode;
}

/** The list, the rail and the floating controls, for a translation and a commentary alike. */
export function ReaderView<Row extends ReaderRow>(props: ReaderViewProps<Row>): ReactElement {
  const { content, isError, retry } = props.query;
  // The previous content stays on screen for the few milliseconds that reading the next takes.
  const [shownContent, setShownContent] = useState(content);
  if (content && content !== shownContent) setShownContent(content);

  if (isError) return <ErrorState message="This chapter could not be opened." onRetry={retry} />;
  if (!shownContent) return <LoadingState />;
  return <LoadedView {...props} content={shownContent} />;
}

function LoadedView<Row extends ReaderRow>({
  content,
  stops,
  unitName,
  renderRow,
  isRowOfVerse,
  onLongPressRow,
  prefetchChapter,
  renderBar,
}: ReaderViewProps<Row> & { content: ReaderContent<Row> }): ReactElement {
  const { target, rows, hasAllRows } = content;
  const store = useReaderStore();
  const listRef = useRef<AnchoredListHandle<Row>>(null);
  const { listKey, topRowKey, recordTopRow, remountAtRow } = useListAnchor(content);
  const topRow = rows.find(({ key }) => key === topRowKey);
  // Without the later rows the content may be too short for an adjusted offset, and Android does
  // not maintain the position of a covered screen's list.
  const canAdjustOffset = useIsFocused() && hasAllRows;
  // Starts here, after the first read, since the database runs one statement at a time.
  usePositionSaving(store);

  function setPosition({ verseNumber, paragraphIndex }: Row): void {
    const { position, setPosition: setStorePosition } = store.getState();
    setStorePosition({ ...position, number: verseNumber, paragraphIndex });
  }

  function showVerse(verseId: VerseId): void {
    const reference = getVerseReference(verseId);
    const isInChapter = reference.chapter === target.chapter;
    const row = isInChapter && rows.find((candidate) => isRowOfVerse(candidate, reference.number));
    if (!row) {
      store.getState().jumpToVerse(reference);
    } else if (!listRef.current?.scrollToNearbyRow(row)) {
      remountAtRow(row);
      setPosition(row);
    }
  }

  const playingVerseId = usePlayingVerseId();
  const { unfollowedVerseId, stopFollowing, resumeFollowing } = usePlaybackFollow({
    openedVerseId: formatVerseId(target),
    showVerse,
  });
  const handleJump = useEffectEvent(() => {
    if (formatVerseId(target) !== playingVerseId) stopFollowing();
  });
  useEffect(() => handleJump(), [target]);

  function handleTopRowChange(row: Row, isUserScroll: boolean): void {
    // The previous list can still scroll while the content of a jump is being read.
    if (target !== store.getState().target) return;
    recordTopRow(row);
    setPosition(row);
    if (isUserScroll) stopFollowing();
  }

  const handleRailLongPress = useCallback(
    (y: number) => {
      const row = listRef.current?.findRowAt(y);
      if (row) onLongPressRow?.(row);
    },
    [onLongPressRow],
  );

  return (
    <View style={styles.view}>
      <View style={styles.column}>
        <AnchoredList
          key={listKey}
          ref={listRef}
          rows={rows}
          canAdjustOffset={canAdjustOffset}
          anchorKey={topRowKey}
          renderRow={renderRow}
          onTopRowChange={handleTopRowChange}
        />
      </View>
      <FloatingControls>
        {unfollowedVerseId && <FollowPill verseId={unfollowedVerseId} onPress={resumeFollowing} />}
        {topRow && renderBar?.(topRow)}
      </FloatingControls>
      {stops && (
        <JumpRail
          stops={stops}
          unitName={unitName}
          onLongPressRow={handleRailLongPress}
          onHoverChapter={prefetchChapter}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
});
