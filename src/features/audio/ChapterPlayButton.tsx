import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { getChapter } from '@/data/chapters';

import { toggleChapterPlayback } from './playbackActions';
import { useTrack } from './usePlayback';

export function ChapterPlayButton({ chapter }: { chapter: number }): ReactElement {
  const isPlaying = useTrack((track) => track?.chapter === chapter && track.isPlaying);
  return (
    <IconButton
      label={`${isPlaying ? 'Pause' : 'Play'} ${getChapter(chapter).nameLatin}`}
      glyph={isPlaying ? Pause : Play}
      onPress={() => toggleChapterPlayback(chapter)}
    />
  );
}
