import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { getChapter } from '@/data/chapters';
import type { ColorName } from '@/theme/palettes';
import { useTheme } from '@/theme/ThemeContext';

import { manageDownload, requestDownload } from './downloadActions';
import { ProgressRing } from './ProgressRing';
import { useDownload, useIsChapterUnavailable } from './useDownloads';

interface ChapterDownloadButtonProps {
  chapter: number;
  /** The colour of the icon for a chapter that can be downloaded. */
  idleColor?: ColorName;
}

export function ChapterDownloadButton({
  chapter,
  idleColor = 'accent',
}: ChapterDownloadButtonProps): ReactElement {
  const { colors } = useTheme();
  const download = useDownload(chapter);
  const isUnavailable = useIsChapterUnavailable(chapter);
  // A chapter, not a flag, because a list recycles this component for other rows.
  const [requestedChapter, setRequestedChapter] = useState<number | null>(null);
  const name = getChapter(chapter).nameLatin;

  function startDownload(): void {
    setRequestedChapter(chapter);
    void requestDownload(chapter).then(() => setRequestedChapter(null));
  }

  const openOptions = (): void => void manageDownload(chapter);

  switch (download?.state) {
    case 'done':
      return <IconButton label={`Downloaded: ${name}`} glyph={CircleCheck} onPress={openOptions} />;
    case 'queued':
      return <IconButton label={`Download queued: ${name}`} glyph={Clock} onPress={openOptions} />;
    case 'downloading': {
      const fraction = download.bytesDone / download.bytesTotal;
      const label = `Downloading, ${Math.floor(fraction * 100)}%: ${name}`;
      return (
        <IconButton label={label} onPress={openOptions}>
          <ProgressRing fraction={fraction} />
        </IconButton>
      );
    }
    case 'failed': {
      const label = `Download failed, retry: ${name}`;
      return <IconButton label={label} glyph={CircleAlert} color="error" onPress={startDownload} />;
    }
  }
  if (requestedChapter === chapter) {
    return (
      <IconButton label={`Preparing download: ${name}`} onPress={startDownload}>
        <ActivityIndicator aria-hidden color={colors.accent} />
      </IconButton>
    );
  }
  if (isUnavailable) {
    const label = `Audio unavailable, check again: ${name}`;
    return (
      <IconButton label={label} glyph={CloudOff} color="secondaryText" onPress={startDownload} />
    );
  }
  return (
    <IconButton
      label={`Download ${name}`}
      glyph={Download}
      color={idleColor}
      onPress={startDownload}
    />
  );
}
