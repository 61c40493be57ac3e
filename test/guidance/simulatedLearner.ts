import { clamp } from '../../src/core/geometry/scalar';
import type { DrivePath } from '../../src/core/path/drivePath';
import {
  createInitialState,
  type SimulationContext,
  type SimulationState,
} from '../../src/core/simulation/simulationState';
import { TICK_SEC, TICKS_PER_SEC } from '../../src/core/simulation/tick';
import { computeThrottleForSpeed } from '../../src/core/vehicle/pedals';
import type { ControlInput, VehicleState } from '../../src/core/vehicle/vehicleState';
import type { Cue } from '../../src/guidance/cues/cue';
import { createCueSelector } from '../../src/guidance/cues/cueSelector';
import { getReferencePath } from '../../src/guidance/demonstration';
import { driveRun, hasContact, type Run } from './drive';
import type { Random } from './random';

/** A learner whom the cue still tells to steer adjusts the wheel again after this time. */
const STEERING_RETRY_TICK_COUNT = 2 * TICKS_PER_SEC;
const FRAME_RATES_HZ = [10, 30, 60, 120];
const REACTION_TIME_RANGE_SEC = [0.3, 0.8] as const;
const CRUISE_SPEED_RANGE_KMH = [2, 4] as const;
const STEERING_RATE_RANGE_DEG_PER_SEC = [270, 540] as const;
const BRAKE_RANGE = [0.25, 0.55] as const;
/** The standard deviation of the steering wheel angle from each mark. */
const STEERING_NOISE_DEG = 10;

interface CuedRun extends Run {
  /** The cue on the screen in each tick. */
  readonly cues: readonly Cue[];
}

interface CuedRunOptions {
  readonly path?: DrivePath;
  readonly initialState?: SimulationState;
}

/** Lets a random learner drive by the cues, at a random frame rate, until the first contact. */
export function driveByCues(
  context: SimulationContext,
  random: Random,
  {
    path = getReferencePath(context.course),
    initialState = createInitialState(context),
  }: CuedRunOptions = {},
): CuedRun {
  const selectCue = createCueSelector(context, path, initialState);
  const computeInput = createLearner(random);
  const reactionTickCount = Math.round(
    random.sampleUniform(...REACTION_TIME_RANGE_SEC) * TICKS_PER_SEC,
  );
  const ticksPerFrame = TICKS_PER_SEC / random.pickItem(FRAME_RATES_HZ);
  const cues: Cue[] = [];

  const driver = (state: SimulationState): ControlInput => {
    cues.push(cues.length % ticksPerFrame === 0 ? selectCue(state) : cues[cues.length - 1]);
    return computeInput(cues[Math.max(0, cues.length - 1 - reactionTickCount)], state.vehicle);
  };
  return { ...driveRun(context, driver, { initialState, shouldStop: hasContact }), cues };
}

/** The learner sees the cue's action, gear and mark, but neither the road nor the distance left. */
function createLearner(
  random: Random,
): (cue: Cue, controls: Pick<VehicleState, 'steeringWheelAngleDeg' | 'gear'>) => ControlInput {
  const cruiseSpeedKmh = random.sampleUniform(...CRUISE_SPEED_RANGE_KMH);
  const maxTurnPerTickDeg = random.sampleUniform(...STEERING_RATE_RANGE_DEG_PER_SEC) * TICK_SEC;
  const brake = random.sampleUniform(...BRAKE_RANGE);
  let markDeg: number | null = null;
  let errorDeg = 0;
  let steeringTickCount = 0;

  return ({ action, gear, steeringMarkDeg }, controls) => {
    steeringTickCount = action === 'steer' ? steeringTickCount + 1 : 0;
    if (steeringMarkDeg !== markDeg || steeringTickCount > STEERING_RETRY_TICK_COUNT) {
      markDeg = steeringMarkDeg;
      errorDeg = random.sampleNormal(STEERING_NOISE_DEG);
      steeringTickCount = 0;
    }
    const isDriving = action === 'go' || action === 'slow';
    const speedKmh = action === 'slow' ? cruiseSpeedKmh / 2 : cruiseSpeedKmh;
    return {
      steeringWheelAngleDeg: clamp(
        markDeg + errorDeg,
        controls.steeringWheelAngleDeg - maxTurnPerTickDeg,
        controls.steeringWheelAngleDeg + maxTurnPerTickDeg,
      ),
      throttle: isDriving ? computeThrottleForSpeed(speedKmh, controls.gear) : 0,
      brake: isDriving ? 0 : brake,
      gear: action === 'changeGear' ? gear : controls.gear,
    };
  };
}
