import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';
import type { ViewStyle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Services } from './services/services';
import { ServicesContext } from './services/ServicesContext';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

/**
 * Android mirrors the layout when the system language is Urdu or Arabic, which would reverse the
 * words of a Mushaf line and left-align verses. `supportsRtl` must stay on for the pager.
 */
const ROOT_STYLE: ViewStyle = { flex: 1, direction: 'ltr' };

/** Most queries read the local database: they run offline, and only a write makes them stale. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView style={ROOT_STYLE}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
