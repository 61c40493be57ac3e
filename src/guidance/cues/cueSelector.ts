import { measureDistanceM } from '../../core/geometry/point';
import type { DrivePath } from '../../core/path/drivePath';
import type { SimulationContext, SimulationState } from '../../core/simulation/simulationState';
import { locateOnPath } from '../follower/locateOnPath';
import { measureLightStopDistanceM } from '../follower/speedControl';
import type { Cue, CueAction } from './cue';
import { selectAction } from './cueAction';
import { listCueSegments, measureRemainingM } from './cueSegments';
import { ARRIVAL_TOLERANCE_M, createPathTracker } from './pathTracker';
import { updateSteeringMark, type SteeringMark } from './steeringMark';

/**
 * Returns a function that gives the cue for each frame of one run along `path`. The car of
 * `initialState` can be anywhere on the path.
 */
export function createCueSelector(
  { course, obstacleIndex }: SimulationContext,
  path: DrivePath,
  initialState: SimulationState,
): (state: SimulationState) => Cue {
  const segments = listCueSegments(obstacleIndex, path);
  const stepCount = segments[segments.length - 1].stepIndex + 1;
  const isAtStart = measureDistanceM(initialState.vehicle.pose, path.start) <= ARRIVAL_TOLERANCE_M;
  const initialIndex = isAtStart ? 0 : locateOnPath(segments, initialState.vehicle).segmentIndex;
  const trackPosition = createPathTracker(obstacleIndex, segments, initialIndex);
  let mark: SteeringMark | null = null;
  let cue: Cue | null = null;

  return (state) => {
    const { vehicle } = state;
    const { segmentIndex, isOffPath } = trackPosition(state);
    const segment = segments[segmentIndex];
    const { gear, stepIndex } = segment;

    const targetDistanceM = measureRemainingM(segment, vehicle.pose) + segment.targetOffsetM;
    const lightDistanceM =
      gear === 'D' ? measureLightStopDistanceM(course.lights, state) : Infinity;
    const target = lightDistanceM < targetDistanceM ? 'stopLine' : segment.target;
    const remainingM = Math.max(0, Math.min(lightDistanceM, targetDistanceM));
    const previousAction = mark?.segment === segment && cue?.target === target ? cue.action : null;

    // A learner who is braking has no use for a new mark.
    if (mark === null || previousAction !== 'stop') mark = updateSteeringMark(mark, segment, state);
    const steeringMarkDeg = mark.angleDeg;

    let action: CueAction;
    if (state.goalWaitTickCount > 0) action = 'waitInGoal';
    else if (isOffPath) action = 'offPath';
    else {
      action = selectAction({
        vehicle,
        segment,
        targetDistanceM,
        lightDistanceM,
        steeringMarkDeg,
        previousAction,
      });
    }

    cue = { action, gear, steeringMarkDeg, target, remainingM, stepIndex, stepCount };
    return cue;
  };
}
