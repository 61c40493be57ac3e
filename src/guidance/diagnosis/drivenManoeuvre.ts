import { measureDistanceM } from '../../core/geometry/point';
import type { PositionedSegment } from '../../core/path/drivePath';
import { RAD_PER_DEG } from '../../core/units';
import { getLastSample, type Trace } from '../trace';
import { findDrivenTurn, MATCH_DISTANCE_M, type DrivenTurn } from './drivenTurns';

/** Turns with a shorter straight between them are one manoeuvre: it leaves no room to correct. */
const MAX_LINK_LENGTH_M = 2.5;
/** A manoeuvre that ended longer ago than this explains no failure. */
const MAX_CAUSE_DISTANCE_M = 8;
const MIN_U_TURN_RAD = 150 * RAD_PER_DEG;

export interface DrivenManoeuvre {
  /** The turns that the learner reached, in order; at least one. */
  readonly turns: readonly DrivenTurn[];
  readonly isUTurn: boolean;
}

/**
 * Returns the manoeuvres that the learner drove at or just before the end of `trace`, latest first.
 */
export function listRecentManoeuvres(
  trace: Trace,
  segments: readonly PositionedSegment[],
): DrivenManoeuvre[] {
  const { pose } = getLastSample(trace).vehicle;
  const searchRadiusM = MAX_CAUSE_DISTANCE_M - trace[0].odometerM;
  return groupTurnIndexes(segments)
    .filter(([firstIndex]) => measureDistanceM(segments[firstIndex].start, pose) <= searchRadiusM)
    .map((turnIndexes) => {
      const turnRad =
        segments[turnIndexes[turnIndexes.length - 1]].end.heading -
        segments[turnIndexes[0]].start.heading;
      return {
        turns: matchTurns(trace, segments, turnIndexes),
        isUTurn: Math.abs(turnRad) >= MIN_U_TURN_RAD,
      };
    })
    .filter(({ turns }) => turns.some(({ end }) => end.odometerM >= -MAX_CAUSE_DISTANCE_M))
    .filter((manoeuvre) => isAttemptAtMethod(segments, manoeuvre))
    .reverse();
}

/** Only a U-turn works wherever along the road it starts. */
function isAttemptAtMethod(
  segments: readonly PositionedSegment[],
  { turns: [turn], isUTurn }: DrivenManoeuvre,
): boolean {
  const earlyM = -turn.turnInPoint.forwardM * Math.sign(segments[turn.segmentIndex].lengthM);
  return isUTurn || earlyM <= MATCH_DISTANCE_M;
}

/** Returns the segment indexes of the turns of each manoeuvre. */
export function groupTurnIndexes(segments: readonly PositionedSegment[]): number[][] {
  const groups: number[][] = [];
  let straightLengthM = Infinity;
  segments.forEach((segment, index) => {
    if (segment.curvaturePerM === 0) {
      straightLengthM += Math.abs(segment.lengthM);
      return;
    }
    if (straightLengthM > MAX_LINK_LENGTH_M) groups.push([]);
    groups[groups.length - 1].push(index);
    straightLengthM = 0;
  });
  return groups;
}

function matchTurns(
  trace: Trace,
  segments: readonly PositionedSegment[],
  turnIndexes: readonly number[],
): DrivenTurn[] {
  const turns: DrivenTurn[] = [];
  let remainingTrace = trace;
  for (const index of turnIndexes) {
    const turn = findDrivenTurn(remainingTrace, segments, index);
    if (turn === null) break;
    turns.push(turn);
    remainingTrace = trace.slice(trace.indexOf(turn.end));
  }
  return turns;
}
