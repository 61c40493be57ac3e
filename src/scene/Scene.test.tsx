import { Canvas } from '@react-three/fiber/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { createFrame, createOptions, LANDSCAPE, PORTRAIT } from '../../test/sceneFixtures';
import { loadCourse } from '../courses/catalog';
import type { ViewSize } from './camera/viewpoint';
import { Scene } from './Scene';
import type { SceneProps } from './sceneProps';

function setAppState(status: AppStateStatus): void {
  AppState.currentState = status;
  act(() => jest.mocked(AppState.addEventListener).mock.lastCall?.[1](status));
}

function resizeScene(layout: ViewSize): void {
  act(() => screen.getByTestId('scene').props.onLayout({ nativeEvent: { layout } }));
}

function renderScene(overrides?: Partial<SceneProps>): void {
  AppState.currentState = 'active';
  render(
    <Scene
      {...createOptions()}
      course={loadCourse('first-lesson', 'right')}
      isRunning
      onFrame={jest.fn()}
      getFrame={createFrame}
      {...overrides}
    />,
  );
  resizeScene(PORTRAIT.viewSize);
}

function getCanvas() {
  return screen.UNSAFE_getByType(Canvas);
}

test('passes a frame event to onFrame', () => {
  const onFrame = jest.fn();
  renderScene({ onFrame });

  fireEvent(screen.getByTestId('scene'), 'frame', 0.02);

  expect(onFrame).toHaveBeenCalledWith(0.02);
});

test.each([
  { isRunning: true, status: 'active', expected: 'always' },
  { isRunning: false, status: 'active', expected: 'demand' },
  { isRunning: true, status: 'inactive', expected: 'never' },
  { isRunning: false, status: 'background', expected: 'never' },
] as const)(
  'sets frameloop to $expected when isRunning is $isRunning and the app is $status',
  ({ isRunning, status, expected }) => {
    renderScene({ isRunning });

    setAppState(status);

    expect(getCanvas().props.frameloop).toBe(expected);
  },
);

test('keeps the canvas through a rotation while the app is inactive', () => {
  renderScene();
  const canvas = getCanvas();
  setAppState('inactive');

  resizeScene(LANDSCAPE.viewSize);

  expect(getCanvas() === canvas).toBe(true);
});

test('replaces the canvas after a rotation once the app is active', () => {
  renderScene();
  const canvas = getCanvas();
  setAppState('inactive');
  resizeScene(LANDSCAPE.viewSize);

  setAppState('active');

  expect(getCanvas() === canvas).toBe(false);
});
