import { requestChoice, requestConfirmation } from '@/components/prompts';
import { showToast } from '@/components/toastStore';
import type { DownloadFailure } from '@/data/audioDownloads';
import type { AudioFile } from '@/data/audioManifest';
import { getChapter } from '@/data/chapters';

import { getFailure } from './audioError';
import { getAudioSession } from './audioSession';
import { getStoredByteCount, needsCellularConsent } from './downloadRules';
import { describeDownload, FAILURE_MESSAGES, isWaitingForWifi } from './downloadStatus';
import { formatByteCount } from './formatAudio';

export function reportUnavailable(chapter: number): void {
  const message = `Audio for ${getChapter(chapter).nameLatin} isn’t available yet. Check again later.`;
  showToast({ message, tone: 'error' });
}

export function reportDownloadFailure(chapter: number, failure: DownloadFailure): void {
  if (failure === 'unavailable') return reportUnavailable(chapter);
  showToast({
    message: `Couldn’t download ${getChapter(chapter).nameLatin}. ${FAILURE_MESSAGES[failure]}`,
    tone: 'error',
    action: { label: 'Retry', onPress: () => void requestDownload(chapter) },
  });
}

async function enqueueFile(file: AudioFile, allowCellular: boolean): Promise<boolean> {
  const { missingByteCount } = await getAudioSession().queue.enqueue(file, allowCellular);
  if (missingByteCount === 0) return true;
  const message = `Not enough storage for ${getChapter(file.chapter).nameLatin}. Free ${formatByteCount(missingByteCount)} and try again.`;
  showToast({ message, tone: 'error' });
  return false;
}

function requestNetworkChoice(
  chapter: number,
  byteCount: number,
): Promise<'cellular' | 'wifi' | null> {
  return requestChoice({
    title: 'Download over mobile data?',
    message: `${getChapter(chapter).nameLatin} will use ${formatByteCount(byteCount)}. You can allow mobile data for all downloads in Settings.`,
    choices: [
      { value: 'cellular', label: 'Use mobile data' },
      { value: 'wifi', label: 'Wait for Wi-Fi', variant: 'secondary' },
    ],
  });
}

/** Queues a new or failed download, asking first on mobile data. Resolves with whether it did. */
export async function requestDownload(chapter: number): Promise<boolean> {
  const { manifest, queue } = getAudioSession();
  try {
    const file = manifest.getStoredFile(chapter) ?? (await manifest.fetchFile(chapter));
    await queue.schedule();
    const { connection } = queue.store.getState();
    if (connection.networkType === 'none') {
      const message = `You’re offline. ${getChapter(chapter).nameLatin} will download when you reconnect.`;
      showToast({ message });
    }
    if (!needsCellularConsent(connection)) return await enqueueFile(file, false);
    const remainingByteCount = file.bytes - (queue.getDownload(chapter)?.bytesDone ?? 0);
    const choice = await requestNetworkChoice(chapter, remainingByteCount);
    return choice !== null && (await enqueueFile(file, choice === 'cellular'));
  } catch (error) {
    reportDownloadFailure(chapter, getFailure(error));
    return false;
  }
}

/** Stops the playback of a deleted file, and leaves a stream of the same chapter playing. */
export async function deleteDownloads(chapters: number[]): Promise<void> {
  const { playback, queue } = getAudioSession();
  const track = playback.getTrack();
  if (track && !track.isStream && chapters.includes(track.chapter)) playback.close();
  try {
    await queue.remove(chapters);
  } catch {
    showToast({ message: 'Couldn’t delete the audio. Try again.', tone: 'error' });
  }
}

/** Shows a download's state, and offers to delete or cancel it. */
export async function manageDownload(chapter: number): Promise<void> {
  const { downloads, connection } = getAudioSession().queue.store.getState();
  const download = downloads.get(chapter);
  if (!download) return;
  const name = getChapter(chapter).nameLatin;
  const status = describeDownload(download, connection);
  const pendingMessage =
    download.state === 'queued'
      ? status
      : 'It continues while Rehal is open, and resumes if it is interrupted.';
  const isDone = download.state === 'done';
  const choice = await requestChoice({
    title: isDone ? `${name} is downloaded` : `Downloading ${name}`,
    message: isDone ? `It plays offline and uses ${status} on this phone.` : pendingMessage,
    cancelLabel: isDone ? 'Keep' : 'Close',
    choices: [
      ...(isWaitingForWifi(download, connection)
        ? [{ value: 'cellular', label: 'Use mobile data' } as const]
        : []),
      {
        value: 'delete',
        label: isDone ? 'Delete download' : 'Cancel download',
        variant: 'secondaryDestructive',
      },
    ],
  });
  if (choice === 'delete') await deleteDownloads([chapter]);
  if (choice === 'cellular') {
    const file = { chapter, bytes: download.bytesTotal, checksum: download.checksum };
    await enqueueFile(file, true).catch(() => reportDownloadFailure(chapter, 'storage'));
  }
}

export async function confirmDeleteAll(): Promise<void> {
  const { downloads } = getAudioSession().queue.store.getState();
  const isConfirmed = await requestConfirmation({
    title: 'Delete all downloads?',
    message: `This frees ${formatByteCount(getStoredByteCount(downloads))} and cancels any download in progress. You can download the chapters again.`,
    confirmLabel: 'Delete all downloads',
    isDestructive: true,
  });
  if (isConfirmed) await deleteDownloads([...downloads.keys()]);
}
