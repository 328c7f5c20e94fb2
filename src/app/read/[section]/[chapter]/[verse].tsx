import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/features/navigation/NotFoundScreen';
import { parseReaderLocation } from '@/features/reader/readerLocation';
import { ReaderScreen } from '@/features/reader/ReaderScreen';
import { TafseerView } from '@/features/tafseer/TafseerView';

export default function ReaderRoute(): ReactElement {
  const location = parseReaderLocation(useLocalSearchParams<Record<string, string>>());
  if (!location) return <NotFoundScreen />;
  return <ReaderScreen location={location} tafseerView={<TafseerView />} />;
}
