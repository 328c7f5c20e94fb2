import { router } from 'expo-router';

import { showToast } from '@/components/toastStore';
import { useDatabase } from '@/data/DatabaseContext';
import { selectLabelParagraphIndex } from '@/data/tafseer';
import { getReaderHref } from '@/features/navigation/hrefs';
import { getTafseerSection } from '@/quran/sections';
import type { Language, VerseReference } from '@/quran/types';

/** The link names the label's paragraph, since a block's first verse alone opens the block's start. */
export function useOpenCommentary(language: Language, reference: VerseReference): () => void {
  const database = useDatabase();
  return () => {
    selectLabelParagraphIndex(database, language, reference).then(
      (paragraphIndex) =>
        router.push(getReaderHref(getTafseerSection(language), reference, paragraphIndex)),
      () => showToast({ tone: 'error', message: 'The commentary could not be opened.' }),
    );
  };
}
