import { createPose } from '../builder/coordinates';
import { createLaneLayout } from '../builder/lane';
import { createReferencePath, createSegment, createStopGoal } from '../builder/route';
import { createOutline, type CourseDefinition } from '../courseDefinition';
import { createSCurveLane, S_CURVE_OFFSET_M, S_CURVE_STEPS } from '../manoeuvres/sCurve';

export const sCurve: CourseDefinition<'s-curve'> = {
  id: 's-curve',
  name: 'S-Curve',
  pack: 'free',
  normalTargetTimeSec: 60,
  outline: createOutline(
    [29, 77],
    [68.5, 77, 12.4],
    [68.5, 52, 12.4],
    [30, 52, 11.9],
    [30, 28, 11.9],
    [65, 28],
  ),
  sign: { color: 'yellow', details: [] },

  createLayout() {
    const lane = createSCurveLane(createPose(-14, 0), 20, 16);
    const referencePath = createReferencePath(createPose(0, S_CURVE_OFFSET_M), [
      [createSegment(6, 0, 4)],
      ...S_CURVE_STEPS,
      [createSegment(5, 0, 4)],
    ]);
    return {
      surroundings: 'schoolGround',
      ...createLaneLayout(lane, referencePath),
      goal: createStopGoal(referencePath, 3.3, S_CURVE_OFFSET_M),
    };
  },
};
