import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, launchApp, pressControl, renderFrames } from '../../../test/renderApp';

async function openLatestReplay(scenarioName) {
  const services = await launchApp(scenarioName, 'records');
  fireEvent.press(screen.getAllByTestId('attempt-row')[0]);
  await advanceTime();
  return services;
}

test.each([
  { rate: '0.5×', expectedTime: '0:02' },
  { rate: '2×', expectedTime: '0:08' },
])('4.2 s of playback at $rate reach $expectedTime', async ({ rate, expectedTime }) => {
  await openLatestReplay('history');

  await pressControl(rate, 'radio');
  await renderFrames(4.2);

  expect(screen.getByTestId('replay-time')).toHaveTextContent(expectedTime);
});

test('practice begins at the present frame of the replay', async () => {
  await openLatestReplay('history');
  await renderFrames(7.5);

  await pressControl('Practise from here');

  expect(screen.getByTestId('hud-practice')).toBeOnTheScreen();
  expect(screen.getByTestId('hud-timer')).toHaveTextContent('0:07');
});

test('a damaged replay is reported', async () => {
  await openLatestReplay('damaged-replays');

  expect(screen.getByText('This replay can’t be played')).toBeOnTheScreen();
});

test('the attempt of a damaged replay stays', async () => {
  await openLatestReplay('damaged-replays');

  await pressControl('Back');

  expect(screen.getByText('6 runs')).toBeOnTheScreen();
});

test.each([
  { trafficSide: 'right', expectedCaption: /Reverse on full lock right/ },
  { trafficSide: 'left', expectedCaption: /Reverse on full lock left/ },
])(
  'the demonstration captions its step for $trafficSide-hand traffic',
  async ({ trafficSide, expectedCaption }) => {
    await launchApp('owned', 'course/reverse-parking-2', { trafficSide });
    await pressControl('Show me');

    await pressControl('Next marker');

    expect(screen.getByTestId('replay-caption')).toHaveTextContent(expectedCaption);
  },
);
