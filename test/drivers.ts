import type { Course } from '../src/core/course/course';
import { countEvents } from '../src/core/simulation/runEvent';
import type { Driver } from '../src/core/simulation/stepSimulation';
import type { ControlInput } from '../src/core/vehicle/vehicleState';
import { createDemonstrationDriver } from '../src/guidance/demonstration';

export const RELEASED_INPUT: ControlInput = {
  steeringWheelAngleDeg: 0,
  throttle: 0,
  brake: 0,
  gear: 'D',
};

export function createConstantDriver(input: Partial<ControlInput>): Driver {
  return () => ({ ...RELEASED_INPUT, ...input });
}

/** Steers into the left curb, backs up along the same arc, and then follows the reference path. */
export function createOneHitDriver(course: Course): Driver {
  const follower = createDemonstrationDriver(course);
  let hasReturned = false;
  return (state) => {
    const { pose, speedMps } = state.vehicle;
    if (countEvents(state.events, 'curbHit') === 0)
      return { ...RELEASED_INPUT, steeringWheelAngleDeg: 540, throttle: 0.2 };
    const isStraight = pose.heading < 0.05;
    hasReturned ||= isStraight && speedMps === 0;
    if (hasReturned) return follower(state);
    return {
      steeringWheelAngleDeg: 540,
      gear: 'R',
      throttle: isStraight ? 0 : 0.4,
      brake: isStraight ? 0.5 : 0,
    };
  };
}
