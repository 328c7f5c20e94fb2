import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { AppRoot } from '@/AppRoot';

import { JumpBaseline } from './bench/JumpBaseline';
import { ignoreRetargetedClicks } from './preview/previewClicks';
import { overrideFontScale } from './preview/previewFontScale';
import { keepCoveredScreensLaidOut } from './preview/previewScreens';
import { maintainListPositionAtTop } from './preview/previewScrolling';
import { createPreviewServices } from './preview/previewServices';
import { SingleTabGate } from './preview/SingleTabGate';

// Tests and benchmarks start a server on a free port and hand the page its address.
const apiBaseUrl = window.previewApiUrl ?? process.env.EXPO_PUBLIC_API_URL;
if (!apiBaseUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the preview was started');

if (window.previewFontScale) overrideFontScale(window.previewFontScale);
keepCoveredScreensLaidOut();
maintainListPositionAtTop();
ignoreRetargetedClicks();

const services = createPreviewServices(apiBaseUrl);

function PreviewApp(): ReactElement {
  const baselineLanguage = new URLSearchParams(window.location.search).get('jumpBaseline');
  if (baselineLanguage === 'en' || baselineLanguage === 'ur') {
    return <JumpBaseline services={services} language={baselineLanguage} />;
  }
  return (
    <SingleTabGate>
      <AppRoot services={services} />
    </SingleTabGate>
  );
}

registerRootComponent(PreviewApp);
