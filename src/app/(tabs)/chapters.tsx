import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ChaptersScreen } from '@/features/chapters/ChaptersScreen';
import { parseTextSection } from '@/quran/sections';

export default function ChaptersRoute(): ReactElement {
  const { section } = useLocalSearchParams();
  return <ChaptersScreen requestedSection={parseTextSection(section)} />;
}
