import Download from 'lucide-react-native/icons/download';
import Radio from 'lucide-react-native/icons/radio';

import { requestChoice } from '@/components/prompts';
import { showToast } from '@/components/toastStore';
import { getChapter } from '@/data/chapters';
import type { VerseReference } from '@/quran/types';

import { getAudioSession } from './audioSession';
import { deleteDownloads, reportUnavailable, requestDownload } from './downloadActions';
import { isPending } from './downloadRules';
import { formatByteCount } from './formatAudio';
import type { PlaybackFailure, Track } from './playback';

async function downloadAgain(chapter: number): Promise<void> {
  await deleteDownloads([chapter]);
  await requestDownload(chapter);
}

export function reportPlaybackFailure(failure: PlaybackFailure, track: Track): void {
  const { chapter, verseNumber, isStream } = track;
  const name = getChapter(chapter).nameLatin;
  const reference = { chapter, number: verseNumber ?? 1 };
  const retry = {
    label: 'Retry',
    onPress: () => void getAudioSession().playback.playFrom(reference),
  };
  const download = { label: 'Download again', onPress: () => void downloadAgain(chapter) };
  switch (failure) {
    case 'unavailable':
      return reportUnavailable(chapter);
    case 'unreachable': {
      const message = `Can’t reach the server to stream ${name}. Check your connection.`;
      return showToast({ message, tone: 'error', action: retry });
    }
    case 'missingFile': {
      void deleteDownloads([chapter]);
      const message = `The audio for ${name} is no longer on this phone.`;
      return showToast({ message, tone: 'error', action: download });
    }
    case 'unplayable': {
      const message = `The audio for ${name} can’t be played.`;
      return showToast({ message, tone: 'error', action: isStream ? retry : download });
    }
  }
}

/** Offers to play from `reference` once the chapter's pending download is done. */
function offerPlaybackWhenDone(reference: VerseReference): void {
  const { playback, queue } = getAudioSession();
  const unsubscribe = queue.store.subscribe(() => {
    const download = queue.getDownload(reference.chapter);
    if (download && isPending(download)) return;
    unsubscribe();
    if (download?.state !== 'done') return;
    showToast({
      message: `${getChapter(reference.chapter).nameLatin} is downloaded`,
      action: { label: 'Play', onPress: () => void playback.playFrom(reference) },
    });
  });
}

function requestSourceChoice(chapter: number): Promise<'download' | 'stream' | null> {
  const { manifest, queue } = getAudioSession();
  const name = getChapter(chapter).nameLatin;
  const download = queue.getDownload(chapter);
  if (download && isPending(download)) {
    return requestChoice({
      title: `Listen to ${name}`,
      message: 'The download hasn’t finished. You can stream in the meantime.',
      choices: [{ value: 'stream', label: 'Stream', glyph: Radio }],
    });
  }
  const file = manifest.getStoredFile(chapter);
  const size = file ? ` (${formatByteCount(file.bytes)})` : '';
  return requestChoice({
    title: `Listen to ${name}`,
    message: `Download it once${size} to listen offline, or stream it while you have a connection.`,
    choices: [
      { value: 'download', label: 'Download', glyph: Download },
      { value: 'stream', label: 'Stream', glyph: Radio, variant: 'secondary' },
    ],
  });
}

/** Plays at once when the chapter is downloaded or already streaming, and otherwise asks how. */
export async function playFromVerse(reference: VerseReference): Promise<void> {
  const { manifest, playback, queue } = getAudioSession();
  const { chapter } = reference;
  if (queue.findCompleteDownload(chapter) || playback.getTrack()?.chapter === chapter) {
    return playback.playFrom(reference);
  }
  if (!(await manifest.mayHaveFile(chapter))) return reportUnavailable(chapter);
  const choice = await requestSourceChoice(chapter);
  if (choice === 'stream') await playback.playFrom(reference);
  if (choice === 'download' && (await requestDownload(chapter))) offerPlaybackWhenDone(reference);
}

/** Pauses or resumes the chapter if it is in the player, and otherwise plays it from the start. */
export function toggleChapterPlayback(chapter: number): void {
  const { playback } = getAudioSession();
  if (playback.getTrack()?.chapter === chapter) playback.togglePlayback();
  else void playFromVerse({ chapter, number: 1 });
}
