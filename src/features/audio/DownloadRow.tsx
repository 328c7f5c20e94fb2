import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useCardStyle } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { StarBadge } from '@/components/StarBadge';
import { Touchable } from '@/components/Touchable';
import type { AudioDownload } from '@/data/audioDownloads';
import { getChapter } from '@/data/chapters';
import { LIST_GAP } from '@/theme/tokens';

import { deleteDownloads, manageDownload, requestDownload } from './downloadActions';
import { isPending } from './downloadRules';
import { toggleChapterPlayback } from './playbackActions';
import { ProgressBar } from './ProgressBar';
import { useDownloadDescription } from './useDownloads';
import { useTrack } from './usePlayback';

function handleRowPress({ chapter, state }: AudioDownload): void {
  if (state === 'done') toggleChapterPlayback(chapter);
  else if (state === 'failed') void requestDownload(chapter);
  else void manageDownload(chapter);
}

export const DownloadRow = memo(function DownloadRow({
  download,
}: {
  download: AudioDownload;
}): ReactElement {
  const { chapter, state, bytesDone, bytesTotal } = download;
  const isDone = state === 'done';
  const isInPlayer = useTrack((track) => isDone && track?.chapter === chapter);
  const isPlaying = useTrack((track) => isInPlayer && track?.isPlaying);
  const cardStyle = useCardStyle(isInPlayer);
  const description = useDownloadDescription(download);
  const name = getChapter(chapter).nameLatin;
  const actionPrefix = isDone ? `${isPlaying ? 'Pause' : 'Play'} ` : '';
  return (
    <View style={[cardStyle, styles.card]}>
      <Touchable
        aria-label={`${actionPrefix}${name}, ${description}`}
        onPress={() => handleRowPress(download)}
        style={styles.main}
      >
        <StarBadge number={chapter} />
        <View style={styles.texts}>
          <AppText variant="strongLabel">{name}</AppText>
          <AppText variant="caption" color={state === 'failed' ? 'error' : 'secondaryText'}>
            {description}
          </AppText>
          {(state === 'downloading' || (state === 'queued' && bytesDone > 0)) && (
            <View style={styles.progress}>
              <ProgressBar fraction={bytesDone / bytesTotal} />
            </View>
          )}
        </View>
        {state === 'failed' && <Icon glyph={RotateCw} size={20} />}
        {isDone && <Icon glyph={isPlaying ? Pause : Play} size={20} />}
      </Touchable>
      <IconButton
        label={`${isPending(download) ? 'Cancel' : 'Delete'} download of ${name}`}
        glyph={isPending(download) ? X : Trash}
        color="secondaryText"
        onPress={() => void (isDone ? manageDownload(chapter) : deleteDownloads([chapter]))}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    padding: 0,
    paddingRight: 4,
    marginBottom: LIST_GAP,
    flexDirection: 'row',
    alignItems: 'center',
  },
  main: {
    flex: 1,
    minHeight: 68,
    padding: 12,
    paddingRight: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  texts: { flex: 1, gap: 1 },
  progress: { marginTop: 7, marginBottom: 2 },
});
