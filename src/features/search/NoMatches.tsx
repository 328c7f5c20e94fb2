import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/states';

import type { SearchQuery } from './searchQuery';

interface NoMatchesProps {
  query: SearchQuery;
  isPhoneticOn: boolean;
  onChangePhonetic: (isOn: boolean) => void;
}

export function NoMatches({ query, isPhoneticOn, onChangePhonetic }: NoMatchesProps): ReactElement {
  const label = isPhoneticOn ? 'Turn off Phonetic' : 'Turn on Phonetic';
  // With Phonetic on, a query in Arabic letters was searched as text, so the switch cannot help.
  const canSwitchHelp = !isPhoneticOn || query.phonetic;
  return (
    <EmptyState
      isBelowSearchField
      glyph={SearchX}
      title="No matches"
      message={getAdvice(query, isPhoneticOn)}
      action={canSwitchHelp ? { label, onPress: () => onChangePhonetic(!isPhoneticOn) } : undefined}
    />
  );
}

function getAdvice({ phonetic, scope }: SearchQuery, isPhoneticOn: boolean): string {
  if (phonetic) return 'No verse sounds like that. Try another spelling, or search for the words.';
  const advice = `Check the spelling or ${scope === 'all' ? 'use fewer words' : 'choose All'}.`;
  if (isPhoneticOn) return advice;
  return `${advice} If you typed how the Arabic sounds, turn on Phonetic mode.`;
}
