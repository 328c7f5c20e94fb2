import { HttpStatusError } from '@/services/fileStorage';

import type { components } from './schema';

type AudioManifestEntry = components['schemas']['AudioManifestEntry'];

const MANIFEST_TIMEOUT_MS = 10_000;

export function getChapterAudioUrl(apiBaseUrl: string, chapter: number): string {
  return `${apiBaseUrl}/audio/${chapter}.mp3`;
}

export async function fetchAudioManifest(apiBaseUrl: string): Promise<AudioManifestEntry[]> {
  const url = `${apiBaseUrl}/audio/manifest.json`;
  const request = new AbortController();
  const timer = setTimeout(() => request.abort(), MANIFEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, { signal: request.signal });
    if (!response.ok) throw new HttpStatusError(url, response.status);
    return await response.json();
  } finally {
    clearTimeout(timer);
  }
}
