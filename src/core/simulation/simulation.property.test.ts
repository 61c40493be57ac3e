import fc from 'fast-check';

import { runSteps } from '../../../test/simulation';
import { COURSE_CATALOG } from '../../courses/catalog';
import { loadCourseContext } from '../../state/courseContext';
import { toWorldPoint } from '../geometry/pose';
import { BODY_CORNERS } from '../vehicle/dimensions';
import { createRunLoop } from './runLoop';
import { TICKS_PER_SEC } from './tick';

const SEED = 20_270_108;

const contextArbitrary = fc
  .record({
    courseId: fc.constantFrom(...COURSE_CATALOG.map(({ id }) => id)),
    trafficSide: fc.constantFrom('left', 'right'),
  })
  .map((conditions) => ({ ...conditions, difficulty: 'easy' }));

/** One input for each second of a run. */
const inputsArbitrary = fc.array(
  fc.record({
    steeringWheelAngleDeg: fc.option(fc.integer({ min: -540, max: 540 })),
    throttle: fc.constantFrom(0, 0.2, 0.5, 1, 1),
    brake: fc.constantFrom(0, 0, 0, 0, 0.3, 1),
    gear: fc.constantFrom('D', 'D', 'R'),
  }),
  { minLength: 8, maxLength: 20 },
);

function runAtFrameRate(context, inputs, frameRateHz, inspectState = () => {}) {
  const loop = createRunLoop(context);
  let tickIndex = 0;
  const driver = (state) => {
    inspectState(state);
    tickIndex += 1;
    return inputs[Math.floor((tickIndex - 1) / TICKS_PER_SEC)];
  };
  for (let frameIndex = 0; frameIndex < inputs.length * frameRateHz; frameIndex += 1)
    loop.advanceFrame(1 / frameRateHz, driver);
  return { state: loop.getState(), recording: loop.getRecording() };
}

/** The even-odd rule, which shares no code with the collision test. */
function isOnRoad({ x, z }, curbs) {
  const crossings = curbs.filter(
    ({ start, end }) =>
      start.z > z !== end.z > z &&
      x < start.x + ((z - start.z) / (end.z - start.z)) * (end.x - start.x),
  );
  return crossings.length % 2 === 1;
}

test('the same input gives the same run at 20, 60 and 120 frames a second', () => {
  const property = fc.property(contextArbitrary, inputsArbitrary, (conditions, inputs) => {
    const context = loadCourseContext(conditions);
    const expectedRun = runAtFrameRate(context, inputs, 120);

    expect(runAtFrameRate(context, inputs, 60)).toEqual(expectedRun);
    expect(runAtFrameRate(context, inputs, 20)).toEqual(expectedRun);
  });
  fc.assert(property, { seed: SEED, numRuns: 20 });
});

test('no input takes a corner of the car through a curb', () => {
  const property = fc.property(contextArbitrary, inputsArbitrary, (conditions, inputs) => {
    const context = loadCourseContext(conditions);
    const offRoadCorners = [];

    runAtFrameRate(context, inputs, 20, ({ vehicle, tickCount }) => {
      if (tickCount % 12 !== 0) return;
      const corners = BODY_CORNERS.map((corner) => toWorldPoint(vehicle.pose, corner));
      offRoadCorners.push(...corners.filter((corner) => !isOnRoad(corner, context.course.curbs)));
    });

    expect(offRoadCorners).toEqual([]);
  });
  fc.assert(property, { seed: SEED, numRuns: 80 });
});

test('no input leaves the car unable to drive away', () => {
  const property = fc.property(contextArbitrary, inputsArbitrary, (conditions, inputs) => {
    const context = loadCourseContext(conditions);
    const state = runSteps(
      context,
      [{ durationSec: 2, brake: 1 }],
      runAtFrameRate(context, inputs, 20).state,
    );
    fc.pre(state.outcome === null);

    const distancesM = ['D', 'R'].flatMap((gear) =>
      [-540, 0, 540].map((steeringWheelAngleDeg) => {
        const prepare = { durationSec: 1, gear, steeringWheelAngleDeg };
        return (
          runSteps(context, [prepare, { ...prepare, throttle: 0.4 }], state).odometerM -
          state.odometerM
        );
      }),
    );

    expect(Math.max(...distancesM)).toBeGreaterThan(0.2);
  });
  fc.assert(property, { seed: SEED, numRuns: 60 });
});
