import { getEndTimeSec, type Recording } from '../../src/core/replay/recording';
import type { SimulationContext, SimulationState } from '../../src/core/simulation/simulationState';
import { computeThrottleForSpeed } from '../../src/core/vehicle/pedals';
import type { Gear } from '../../src/core/vehicle/vehicleState';
import { recordDemonstration } from '../../src/guidance/demonstration';
import { createSnapshot, createStoppedState } from '../../src/guidance/snapshot';
import { driveRun, hasContact, runGenerator } from './drive';
import type { Random } from './random';

/**
 * Returns standing cars, each after one to five random moves from a random moment of the
 * demonstration. A move has any gear and steering, and ends after 1 to 8 m or at a contact.
 */
export function sampleRandomStates(
  context: SimulationContext,
  count: number,
  random: Random,
): SimulationState[] {
  const { recording } = runGenerator(recordDemonstration(context));
  return Array.from({ length: count }, () => sampleRandomState(context, recording, random));
}

function sampleRandomState(
  context: SimulationContext,
  demonstration: Recording,
  random: Random,
): SimulationState {
  let state = createSnapshot(
    context,
    demonstration,
    random.sampleUniform(0, getEndTimeSec(demonstration)),
  );
  for (let moveCount = random.pickItem([1, 2, 3, 4, 5]); moveCount > 0; moveCount -= 1) {
    const gear = random.pickItem<Gear>(['D', 'R']);
    const input = {
      steeringWheelAngleDeg: random.sampleUniform(-540, 540),
      throttle: computeThrottleForSpeed(random.sampleUniform(2, 6), gear),
      brake: 0,
      gear,
    };
    const endOdometerM = state.odometerM + random.sampleUniform(1, 8);
    const { finalState } = driveRun(context, () => input, {
      initialState: state,
      shouldStop: (current) => hasContact(current) || current.odometerM >= endOdometerM,
    });
    // The time limit ends a trial that makes no progress, so each one gets all of it.
    state = { ...createStoppedState(finalState), tickCount: 0 };
  }
  return state;
}
