import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useSettings } from '@/features/preferences/settingsStore';

import type { ReaderContent } from './readerContent';
import type { ReaderRow } from './readerRows';

interface ListAnchor {
  /** Changes whenever the list must mount again with `topRowKey` at its top edge. */
  listKey: string;
  topRowKey: string;
  recordTopRow: (row: ReaderRow) => void;
  remountAtRow: (row: ReaderRow) => void;
}

/** Anchors the list at each jump's target, and at its top row when the rows' heights change. */
export function useListAnchor({ target, targetKey }: ReaderContent<ReaderRow>): ListAnchor {
  const { jumpId } = target;
  const [topRow, setTopRow] = useState({ jumpId, key: targetKey });
  const [remountCount, setRemountCount] = useState(0);
  const { width, fontScale } = useWindowDimensions();
  const settingsKey = useSettings(({ arabicSize, textSize, showTransliteration, showRomanUrdu }) =>
    [arabicSize, textSize, showTransliteration, showRomanUrdu].join(),
  );

  return {
    listKey: [jumpId, remountCount, width, fontScale, settingsKey].join(),
    topRowKey: topRow.jumpId === jumpId ? topRow.key : targetKey,
    recordTopRow: ({ key }) => setTopRow({ jumpId, key }),
    remountAtRow: ({ key }) => {
      setTopRow({ jumpId, key });
      setRemountCount((count) => count + 1);
    },
  };
}
