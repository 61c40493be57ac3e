import '../src/root/configureRuntime';

import { setWasmUrl } from '@lottiefiles/dotlottie-react';
import lottieWasmUrl from '@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm';
import { type } from 'arktype';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';

import { createExpoAudioService } from '../src/native/expoAudioService';
import { App } from '../src/root/App';
import type { Services } from '../src/services/services';
import { openBrowserDatabase } from './browserDatabase';
import { mountStoreControls, openBrowserStore } from './browserStore';
import { STORE_MODES } from './fakes/fakePurchaseService';
import { SCENARIOS, type ScenarioName } from './scenarios';

const querySchema = type({
  'scenario?': type.enumerated(...(Object.keys(SCENARIOS) as ScenarioName[])),
  'store?': type.enumerated(...STORE_MODES),
});

function startPreview(query: typeof querySchema.infer): void {
  const scenario = query.scenario === undefined ? null : SCENARIOS[query.scenario];
  const purchaseService = openBrowserStore({
    mode: query.store ?? 'online',
    ...(scenario && { owned: scenario.isPurchased }),
  });
  if (query.store !== undefined) mountStoreControls(purchaseService);
  // Without its query, a reload keeps the data.
  history.replaceState(null, '', location.pathname);
  setWasmUrl(lottieWasmUrl);

  const audioService = createExpoAudioService();
  const services: Services = {
    openDatabase: () => openBrowserDatabase(scenario),
    purchaseService,
    audioService: {
      ...audioService,
      // A browser refuses to play before the first touch, as when a link opens Drive.
      startLoops() {
        if (navigator.userActivation.hasBeenActive) audioService.startLoops();
      },
    },
    hapticsService: { triggerPulse: (pulse) => console.debug(`Haptic pulse: ${pulse}`) },
    generateId: randomUUID,
  };
  registerRootComponent(() => createElement(App, { services }));
}

const query = querySchema(Object.fromEntries(new URLSearchParams(location.search)));
if (query instanceof type.errors) document.body.textContent = `Invalid query: ${query.summary}`;
else startPreview(query);
