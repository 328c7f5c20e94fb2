import { createContext, use } from 'react';

import type { PassageSelection } from './passage';

interface PassageState {
  /** Null unless the reader is selecting a passage. */
  selection: PassageSelection | null;
  setSelection: (selection: PassageSelection | null) => void;
}

export const PassageContext = createContext<PassageState | null>(null);

export function usePassageSelection(): PassageState {
  const state = use(PassageContext);
  if (!state) throw new Error('usePassageSelection was called outside PassageContext');
  return state;
}
