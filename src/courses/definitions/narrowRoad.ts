import { createPose } from '../builder/coordinates';
import { createLaneLayout } from '../builder/lane';
import { createBend, createReferencePath, createSegment, createStopGoal } from '../builder/route';
import { createOutline, type CourseDefinition } from '../courseDefinition';
import { createNarrowLane } from '../manoeuvres/narrowLane';

export const narrowRoad: CourseDefinition<'narrow-road'> = {
  id: 'narrow-road',
  name: 'Narrow Road',
  pack: 'master',
  normalTargetTimeSec: 45,
  outline: createOutline([54, 80], [54, 62, 20], [47, 46, 20], [47, 33]),
  sign: {
    color: 'yellow',
    details: [{ kind: 'line', svgPath: 'M34 81V65L27 49V20M74 81V59L67 43V20' }],
  },

  createLayout() {
    const lane = createNarrowLane(createPose(-16, 0), 25, 20);
    const referencePath = createReferencePath(createPose(0, 0), [
      [createSegment(8.1, 0, 5)],
      [createBend(12.6, 20, 4)],
      [createSegment(6.2, 0, 4.5)],
      [createBend(12.6, -20, 4)],
      [createSegment(6, 0, 5)],
    ]);
    return {
      surroundings: 'walledLane',
      ...createLaneLayout(lane, referencePath),
      roadSigns: [{ kind: 'narrowRoad', ...createPose(8, -2.1) }],
      goal: createStopGoal(referencePath, 2.7),
    };
  },
};
