import { Box3, Triangle, Vector3 } from 'three';

import {
  createFrame,
  createOptions,
  createProximity,
  createVehicle,
  listDrawnMeshes,
  listDrawnPoints,
} from '../../../test/sceneFixtures';
import { REPLAY_HZ, toReplayFrameValues, type Recording } from '../../core/replay/recording';
import type { CurbHitEvent } from '../../core/simulation/runEvent';
import { WHEELBASE_M } from '../../core/vehicle/dimensions';
import { createMaterials, type Materials } from '../rendering/materials';
import { ORIGIN } from '../rendering/meshes';
import type { SceneFrame } from '../sceneProps';
import { createClearanceWarning } from './clearanceWarning';
import { createContactMarks } from './contactMarks';
import { createDrivenPaths } from './drivenPaths';
import { createGhostCar } from './ghostCar';
import { createGhostLines } from './ghostLines';
import type { Guide, GuideOptions } from './guide';
import { createRecoveryPath } from './recoveryPath';

/** Shows each of `frames` in turn, and returns what the last one draws. */
function drawGuide(
  createGuide: (materials: Materials) => Guide,
  frames: Partial<SceneFrame>[],
  options?: Partial<GuideOptions>,
) {
  const guide = createGuide(createMaterials());
  for (const frame of frames) guide.showFrame(createFrame(frame), createOptions(options));
  const points = listDrawnPoints(guide.root);
  return { points, bounds: new Box3().setFromPoints(points), meshes: listDrawnMeshes(guide.root) };
}

test.each([
  createGhostLines,
  createDrivenPaths,
  createRecoveryPath,
  createContactMarks,
  createClearanceWarning,
  createGhostCar,
])('%p draws nothing in a frame that has no use for it', (createGuide) => {
  expect(drawGuide(createGuide, [{}], { showsGhostLines: false }).meshes).toHaveLength(0);
});

describe('ghost lines', () => {
  test('bend to the side that the wheel turns to', () => {
    const { bounds } = drawGuide(createGhostLines, [
      {},
      { vehicle: createVehicle({ steeringWheelAngleDeg: 540 }) },
    ]);

    expect(bounds.min.z).toBeLessThan(-4);
  });

  test('extend behind the car in R', () => {
    const { bounds } = drawGuide(createGhostLines, [{}, { vehicle: createVehicle({ gear: 'R' }) }]);

    expect(bounds.min.x).toBeLessThan(-4);
  });
});

describe('driven paths', () => {
  /** The car drives along +x at 10 m/s from run time 100. */
  function createRecording(durationSec: number): Recording {
    const vehicles = Array.from({ length: durationSec * REPLAY_HZ + 1 }, (_, index) =>
      createVehicle({ pose: { ...ORIGIN, x: (10 * index) / REPLAY_HZ } }),
    );
    return {
      startTimeSec: 100,
      frames: new Float32Array(vehicles.flatMap(toReplayFrameValues)),
      events: [],
    };
  }

  test('end at the front wheels after a seek backward', () => {
    const { bounds } = drawGuide(createDrivenPaths, [{ runTimeSec: 108 }, { runTimeSec: 103 }], {
      drivenRecording: createRecording(10),
    });

    expect(bounds.max.x).toBeCloseTo(30 + WHEELBASE_M);
  });

  test('draw only the latest part of a 10-minute recording', () => {
    const { bounds } = drawGuide(createDrivenPaths, [{ runTimeSec: 700 }], {
      drivenRecording: createRecording(600),
    });

    expect(bounds.min.x).toBeCloseTo(5800);
  });

  test('draw nothing for a recording of one replay frame', () => {
    expect(
      drawGuide(createDrivenPaths, [{}], { drivenRecording: createRecording(0) }).points,
    ).toEqual([]);
  });
});

describe('recovery path', () => {
  /** Returns the fraction of a straight path that has a line or an arrow over its wide band. */
  function measureLineCoverage(lengthM: number): number {
    const segments = [{ lengthM, steeringWheelAngleDeg: 0, speedKmh: 3, stepIndex: 0 }];
    const { points } = drawGuide(createRecoveryPath, [{}], {
      guidePath: { start: ORIGIN, segments },
    });
    const lineTriangles = Array.from(
      { length: points.length / 3 },
      (_, index) => new Triangle(...points.slice(index * 3, index * 3 + 3)),
    ).filter(({ a }) => Math.abs(a.z) < 0.5);
    const samples = Array.from(
      { length: 100 },
      (_, index) => new Vector3((lengthM * (index + 0.3)) / 100, 0, 0.05),
    );
    return (
      samples.filter((sample) => lineTriangles.some((triangle) => triangle.containsPoint(sample)))
        .length / samples.length
    );
  }

  test('is solid in D', () => {
    expect(measureLineCoverage(5)).toBe(1);
  });

  test('is dashed in R', () => {
    expect(measureLineCoverage(-5)).toBeCloseTo(0.65, 1);
  });
});

describe('contact marks', () => {
  const events = [1, 5].map((t): CurbHitEvent => ({
    t,
    type: 'curbHit',
    obstacleKind: 'curb',
    bodyPart: 'front',
    point: { x: 10 * t, z: 0 },
  }));

  test('cover every hit so far', () => {
    const { bounds } = drawGuide(createContactMarks, [{ events, runTimeSec: 9 }]);

    expect([bounds.min.x, bounds.max.x].map(Math.round)).toEqual([10, 50]);
  });

  test('lose a later hit after a seek backward', () => {
    const { bounds } = drawGuide(createContactMarks, [
      { events, runTimeSec: 9 },
      { events, runTimeSec: 4 },
    ]);

    expect(Math.round(bounds.max.x)).toBe(10);
  });

  test('have a ring only just after a hit', () => {
    const countMeshes = (runTimeSec: number) =>
      drawGuide(createContactMarks, [{ events, runTimeSec }]).meshes.length;

    expect([5.1, 9].map(countMeshes)).toEqual([2, 1]);
  });
});

test('points the clearance warning from the body toward the obstacle', () => {
  const { bounds } = drawGuide(createClearanceWarning, [{ proximity: createProximity(2, -1.05) }]);

  expect(bounds.getCenter(new Vector3()).distanceTo(new Vector3(2, 0.75, 1.2))).toBeLessThan(0.05);
});

test('puts the rear axle of the ghost car on its pose', () => {
  const { bounds } = drawGuide(createGhostCar, [
    { ghostVehicle: createVehicle({ pose: { ...ORIGIN, x: 10 } }) },
  ]);

  expect(bounds.min.x).toBeCloseTo(9.25, 1);
});
