import type { TextStyle } from 'react-native';

import { useTextStyle } from '@/components/AppText';

import { SCRIPT_OVERHANG } from './readerLayout';

/** The furthest that a word of the Urdu translation reaches outside its line, in em. */
const MAX_OVERHANG_EM = 0.9;

/** `SCRIPT_OVERHANG` for Nastaliq, whose stacked letters need room that grows with the font. */
export function useUrduOverhang(sizeFactor: number): TextStyle {
  const { fontSize = 0 } = useTextStyle({ variant: 'urdu', sizeFactor });
  const overhang = Math.ceil(fontSize * MAX_OVERHANG_EM);
  return { ...SCRIPT_OVERHANG, paddingVertical: overhang, marginVertical: -overhang };
}
