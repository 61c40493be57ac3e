import {
  createFakePurchaseService,
  STORE_MODES,
  type FakePurchaseService,
  type FakeStoreState,
} from './fakes/fakePurchaseService';

const STORAGE_KEY = 'storeAccount';

/** Returns the fake store, whose account localStorage keeps across reloads. */
export function openBrowserStore(overrides: Partial<FakeStoreState>): FakePurchaseService {
  const service = createFakePurchaseService(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'));
  service.account.subscribe((state) => localStorage.setItem(STORAGE_KEY, JSON.stringify(state)));
  service.account.setState(overrides);
  return service;
}

/** Adds the controls of the fake store to the top right corner of the page. */
export function mountStoreControls(service: FakePurchaseService): void {
  const modeSelect = document.createElement('select');
  modeSelect.ariaLabel = 'Store mode';
  modeSelect.append(...STORE_MODES.map((mode) => new Option(mode)));
  modeSelect.value = service.account.getState().mode;
  modeSelect.onchange = () =>
    service.account.setState({ mode: STORE_MODES[modeSelect.selectedIndex] });

  const panel = document.createElement('div');
  panel.id = 'store-controls';
  panel.style.cssText = 'position: fixed; top: 0; right: 0; display: flex; gap: 4px; padding: 4px';
  panel.append(
    modeSelect,
    createButton('Approve payment', service.approvePendingPurchase),
    createButton('Refund', () => service.account.setState({ owned: false })),
  );
  document.body.append(panel);
}

function createButton(textContent: string, onclick: () => void): HTMLButtonElement {
  return Object.assign(document.createElement('button'), { textContent, onclick });
}
