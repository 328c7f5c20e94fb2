import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { AppRoot } from '@/AppRoot';
import { createExpoServices } from '@/services/expo';

const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');
if (!apiBaseUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');

const services = createExpoServices({
  apiBaseUrl,
  contentAssetId: require('./assets/generated/content.db'),
});

function PhoneApp(): ReactElement {
  return <AppRoot services={services} />;
}

registerRootComponent(PhoneApp);
