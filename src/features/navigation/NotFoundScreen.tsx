import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/states';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <EmptyState
        glyph={SearchX}
        title="Not found"
        message="This link does not lead to a verse or page of the Quran."
        action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
