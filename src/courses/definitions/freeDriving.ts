import { createOutline, type CourseDefinition } from '../courseDefinition';
import { createSchoolGround } from '../schoolGround';

export const freeDriving: CourseDefinition<'free-driving'> = {
  id: 'free-driving',
  name: 'Free Driving',
  pack: 'master',
  normalTargetTimeSec: null,
  outline: createOutline(
    [20, 70],
    [60, 70, 30],
    [60, 25, 13.9],
    [32, 25, 13.9],
    [32, 70, 30],
    [69, 70],
  ),
  sign: { color: 'green', details: [] },

  createLayout() {
    return { ...createSchoolGround(), goal: null, referencePath: null };
  },
};
