import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Linking, StyleSheet } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createFakePurchaseService } from '../dev/fakes/fakePurchaseService';
import { applyScenario, SCENARIOS, type ScenarioName } from '../dev/scenarios';
import type { Settings } from '../src/core/settings/settings';
import type { CourseId } from '../src/courses/catalog';
import { App } from '../src/root/App';
import type { Services } from '../src/services/services';
import { openRepositories } from '../src/storage/openRepositories';
import { openTestConnection } from './database';

/** A phone throws on a string outside `Text`. Neither the test renderer nor a browser does. */
function listStringsOutsideText(node, parentType = 'root'): string[] {
  if (typeof node === 'string') return parentType === 'Text' ? [] : [node];
  return (node?.children ?? []).flatMap((child) => listStringsOutsideText(child, node.type));
}

/** Lets timers and promises run for `durationMs`. */
export async function advanceTime(durationMs = 100) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 25) {
    await act(() => jest.advanceTimersByTimeAsync(25));
  }
  expect(listStringsOutsideText(screen.toJSON())).toEqual([]);
}

const scenarioFiles = new Map<ScenarioName, Uint8Array>();

/** Seeds each scenario once, because that can mean simulating many runs. */
async function openScenarioConnection(scenarioName: ScenarioName) {
  if (!scenarioFiles.has(scenarioName)) {
    const connection = await openTestConnection();
    await applyScenario(SCENARIOS[scenarioName], connection);
    scenarioFiles.set(scenarioName, connection.exportFile());
  }
  return openTestConnection(scenarioFiles.get(scenarioName));
}

export async function createFakeServices(scenarioName: ScenarioName) {
  const connection = await openScenarioConnection(scenarioName);
  let idCount = 0;
  return {
    connection,
    openDatabase: jest.fn().mockResolvedValue(connection),
    purchaseService: createFakePurchaseService({ owned: SCENARIOS[scenarioName].isPurchased }),
    audioService: {
      playEffect: jest.fn(),
      startLoops: jest.fn(),
      stopLoops: jest.fn(),
      adjustLoop: jest.fn(),
    },
    hapticsService: { triggerPulse: jest.fn() },
    generateId: () => `id-${(idCount += 1)}`,
  };
}

/** Launches the app, by the deep link `path` if that is given. */
export async function renderApp(services: Services, path?: string) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? `drivingpractice://${path}` : null);
  render(<App services={services} />);
  await advanceTime(300);
}

export async function launchApp(
  scenarioName: ScenarioName,
  path?: string,
  settings: Partial<Settings> = {},
) {
  const services = await createFakeServices(scenarioName);
  await (await openRepositories(services.connection)).settings.saveSettings(settings);
  await renderApp(services, path);
  return services;
}

/** Opens Drive and waits for the end of the countdown. */
export async function launchRun(courseId: CourseId, settings: Partial<Settings> = {}) {
  const services = await launchApp('owned', `drive/${courseId}`, settings);
  await advanceTime(2200);
  return services;
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

/** Presses a button twice before React can render the result of the first press. */
export async function pressTwice(name: string) {
  const button = screen.getByRole('button', { name });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();
}

/** Calls one callback of a gesture, such as `onBegin`. */
export function sendGesture(testId: string, callbackName: string, event: object = {}) {
  act(() => void getByGestureTestId(testId).handlers[callbackName](event));
}

export async function tapDriveButton(testId: string) {
  sendGesture(testId, 'onStart');
  await advanceTime();
}

export function holdPedal(testId: 'accelerator-pedal' | 'brake-pedal', pressure: number) {
  const { height } = StyleSheet.flatten(screen.getByTestId(testId).props.style);
  sendGesture(testId, 'onBegin', { y: height * (1 - pressure) });
}

/** Supplies the frames that the 3D canvas would. */
export async function renderFrames(durationSec: number) {
  const scene = screen.getByTestId('scene');
  for (let frameIndex = 0; frameIndex < durationSec * 10; frameIndex += 1)
    fireEvent(scene, 'frame', 0.1);
  await advanceTime();
}

/** Drives straight on until the car has run into the first bend. */
export async function driveIntoCurb() {
  holdPedal('accelerator-pedal', 0.4);
  await renderFrames(8);
}

export async function emitAppState(status: 'active' | 'inactive' | 'background') {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls.filter(
    ([eventName], index) =>
      eventName === 'change' && results[index].value.remove.mock.calls.length === 0,
  );
  act(() => listeners.forEach(([, listener]) => listener(status)));
  await advanceTime();
}
