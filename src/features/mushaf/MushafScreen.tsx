import type { ReactElement } from 'react';

import { HeaderBar } from '@/components/HeaderBar';
import { Screen } from '@/components/Screen';
import { ErrorState, LoadingState } from '@/components/states';
import { useTrack } from '@/features/audio/usePlayback';
import { goBack } from '@/features/navigation/goBack';
import { useKeepAwakeWhileFocused } from '@/features/reader/useKeepAwakeWhileFocused';
import type { VerseId } from '@/quran/types';

import { MushafReader } from './MushafReader';
import { usePageContent } from './usePageContent';

interface MushafScreenProps {
  initialPage: number;
  highlightedVerseId: VerseId | null;
}

export function MushafScreen({ initialPage, highlightedVerseId }: MushafScreenProps): ReactElement {
  useKeepAwakeWhileFocused();
  const { data: content, isError, refetch } = usePageContent(initialPage);
  const playingVerse = useTrack((track) =>
    content?.verses.find(
      ({ chapter, number }) => chapter === track?.chapter && number === track.verseNumber,
    ),
  );

  return (
    <Screen hasGradient={false} isFullWidth>
      {content ? (
        <MushafReader
          initialLocation={{
            page: initialPage,
            selectedVerseId: highlightedVerseId,
            targetVerseId: highlightedVerseId,
          }}
          openedVerseId={(playingVerse ?? content.verses[0]).id}
        />
      ) : (
        <>
          <HeaderBar title={`Page ${initialPage}`} subtitle="Mushaf" onBack={goBack} />
          {isError ? (
            <ErrorState message="This page could not be read." onRetry={() => void refetch()} />
          ) : (
            <LoadingState />
          )}
        </>
      )}
    </Screen>
  );
}
