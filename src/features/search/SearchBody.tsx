import Hash from 'lucide-react-native/icons/hash';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import type { ReactElement } from 'react';

import { formatCount } from '@/components/formatCount';
import { EmptyState, ErrorState } from '@/components/states';

import { NoMatches } from './NoMatches';
import { ResultCards } from './ResultCards';
import { ResultSkeleton } from './ResultSkeleton';
import { SearchExamples, type SearchExample } from './SearchExamples';
import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH, type ParsedQuery } from './searchQuery';
import type { TypedReference } from './typedReference';
import type { SearchState } from './useSearchResults';

const LENGTH_HINTS = {
  tooShort: {
    title: 'Keep typing',
    message: `Type at least ${MIN_QUERY_LENGTH} letters or digits.`,
  },
  tooLong: {
    title: 'That is too long',
    message: `Search for up to ${formatCount(MAX_QUERY_LENGTH)} characters.`,
  },
};

interface SearchBodyProps {
  queryStatus: ParsedQuery['status'];
  typedReference: TypedReference | null;
  search: SearchState;
  isPhoneticOn: boolean;
  onChangePhonetic: (isOn: boolean) => void;
  onSelectExample: (example: SearchExample) => void;
}

/** What fills the screen below the controls, for each state of a search. */
export function SearchBody({
  queryStatus,
  typedReference,
  search,
  isPhoneticOn,
  onChangePhonetic,
  onSelectExample,
}: SearchBodyProps): ReactElement | null {
  const { results } = search;
  if (queryStatus === 'empty') return <SearchExamples onSelect={onSelectExample} />;
  if (queryStatus !== 'valid') {
    return <EmptyState isBelowSearchField glyph={TextCursorInput} {...LENGTH_HINTS[queryStatus]} />;
  }
  if (search.hasFailed) {
    return <ErrorState message="The search could not be run." onRetry={search.restartSearch} />;
  }
  if (results && results.total > 0) {
    return (
      <ResultCards
        results={results}
        isStale={search.isLoading}
        isLoadingNextPage={search.isLoadingNextPage}
        onEndReached={search.loadNextPage}
      />
    );
  }
  if (typedReference?.kind === 'verse') return null;
  if (!results || search.isLoading) return <ResultSkeleton />;
  if (typedReference) {
    return (
      <EmptyState
        isBelowSearchField
        glyph={Hash}
        title="No such verse"
        message={typedReference.message}
      />
    );
  }
  return (
    <NoMatches
      query={results.query}
      isPhoneticOn={isPhoneticOn}
      onChangePhonetic={onChangePhonetic}
    />
  );
}
