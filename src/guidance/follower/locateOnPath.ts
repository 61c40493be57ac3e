import type { PositionedSegment } from '../../core/path/drivePath';
import { WHEELBASE_M } from '../../core/vehicle/dimensions';
import type { VehicleState } from '../../core/vehicle/vehicleState';
import { measurePathError } from './pathError';

/** Separates two segments that cover the same ground in opposite gears. */
const GEAR_MISMATCH_M = 1;

interface PathLocation {
  readonly segmentIndex: number;
  /** Distance to the segment, plus distance equivalents of a different heading and gear. */
  readonly mismatchM: number;
}

/** Returns the segment that matches the car best. */
export function locateOnPath(
  segments: readonly PositionedSegment[],
  { pose, gear }: Pick<VehicleState, 'pose' | 'gear'>,
): PathLocation {
  const mismatchesM = segments.map((segment) => {
    const { remainingM, lateralM, headingRad } = measurePathError(segment, pose);
    const overshootM = Math.max(0, -remainingM, remainingM - Math.abs(segment.lengthM));
    return (
      Math.hypot(overshootM, lateralM, headingRad * WHEELBASE_M) +
      (gear === segment.gear ? 0 : GEAR_MISMATCH_M)
    );
  });
  const mismatchM = Math.min(...mismatchesM);
  return { segmentIndex: mismatchesM.indexOf(mismatchM), mismatchM };
}
