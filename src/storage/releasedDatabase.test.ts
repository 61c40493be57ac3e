// The fixture was written by release 1.0.0. Every later release must pass these tests with it.
import { readFileSync } from 'node:fs';

import { openTestRepositories } from '../../test/database';
import { diagnosisSchema } from '../core/attempt/diagnosis';
import { countReplayFrames, sampleRecording } from '../core/replay/recording';
import { createDefaultSettings } from '../core/settings/defaultSettings';
import { findPoseViolation } from '../core/simulation/goal';
import { getCatalogEntry } from '../courses/catalog';
import { loadCourseContext } from '../state/courseContext';

function openReleasedDatabase() {
  return openTestRepositories(readFileSync('test/fixtures/database-v1.sqlite'));
}

test.each([
  ['sample-1', 'first-lesson', 'normal', 100, null, 546, 0],
  ['sample-3', 'first-lesson', 'hard', 100, null, 546, 0],
  ['sample-5', 'first-lesson', 'hard', 100, null, 546, 0],
  ['sample-7', 'first-lesson', 'hard', 100, null, 546, 0],
  ['sample-9', 'wide-s-curve', 'normal', 100, null, 612, 0],
  ['sample-11', 'u-turn-2', 'normal', 90, null, 831, 2],
  ['sample-13', 'parallel-parking', 'normal', 95, null, 504, 1],
  ['sample-15', 's-curve', 'hard', 70, 'turnedLate', 136, 1],
  ['sample-17', 's-curve', 'hard', 84, 'tooSlow', 2611, 0],
  ['sample-19', 's-curve', 'hard', 70, 'turnedEarly', 146, 1],
  ['sample-21', 's-curve', 'hard', 70, 'turnedEarly', 162, 1],
  ['sample-23', 's-curve', 'hard', 70, 'turnedEarly', 187, 1],
  ['sample-25', 's-curve', 'hard', 100, null, 835, 0],
  ['sample-27', 'traffic-lights', 'normal', 68, 'ranRedLight', 147, 3],
  ['sample-29', 'free-driving', 'easy', 0, null, 202, 0],
])(
  'attempt %s opens with its replay',
  async (id, courseId, difficulty, score, fault, frameCount, eventCount) => {
    const { attempts } = await openReleasedDatabase();

    const { attempt, recording } = await attempts.findReplay(id);

    expect(attempt).toMatchObject({ courseId: getCatalogEntry(courseId).id, difficulty, score });
    expect(attempt.diagnosis && diagnosisSchema.assert(attempt.diagnosis).fault).toBe(fault);
    expect([countReplayFrames(recording), recording.events.length]).toEqual([
      frameCount,
      eventCount,
    ]);
  },
);

test('every field of an attempt opens', async () => {
  const { attempts } = await openReleasedDatabase();

  expect((await attempts.findReplay('sample-19')).attempt).toMatchObject({
    trafficSide: 'right',
    startedAt: '2027-01-07T06:18:51.200Z',
    durationSec: expect.closeTo(7.217),
    status: 'failed',
    failReason: 'curb contact',
    curbHits: 1,
    corrections: 0,
    harshBrakes: 0,
    redLightRuns: 0,
    scoreTime: 0,
    scoreSmooth: 25,
    scoreCorrections: 25,
    scoreBraking: 20,
    stars: 0,
    isCockpitOnly: true,
    replayId: 'sample-20',
    diagnosis: {
      correctionM: 1,
      causeTimeSec: 5.1,
      contact: { obstacleKind: 'curb', bodyPart: 'rearLeft' },
    },
  });
});

test('a stored park still ends in the goal of its course', async () => {
  const { attempts } = await openReleasedDatabase();
  const { attempt, recording } = await attempts.findReplay('sample-13');

  expect(
    findPoseViolation(
      loadCourseContext(attempt).course.goal,
      sampleRecording(recording, Infinity).pose,
    ),
  ).toBeNull();
});

test('the progress opens', async () => {
  const { progress } = await openReleasedDatabase();

  expect(await progress.listBestResults()).toHaveLength(6);
  expect(await progress.listMasteredCourseIds()).toEqual(['first-lesson']);
});

test('the settings open', async () => {
  const { settings } = await openReleasedDatabase();

  expect(await settings.loadSettings(createDefaultSettings('DE'))).toMatchObject({
    disclaimerAccepted: true,
    units: 'mph',
    steerSensitivity: 1.3,
    haptics: false,
    volume: 0.4,
    leftHanded: true,
    locale: 'ja',
    difficulty: 'hard',
    trafficSide: 'left',
    ghostLines: false,
    cameraMode: 'cockpit',
    tutorialCompleted: true,
  });
});

test('the purchase opens', async () => {
  const { entitlements } = await openReleasedDatabase();

  expect(await entitlements.loadEntitlement('master_pack')).toEqual({
    productId: 'master_pack',
    owned: true,
    verifiedAt: '2027-01-08T09:30:49.980Z',
  });
});
