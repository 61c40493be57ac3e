import type { Course, LightCycle, RoadSign, TrafficSide } from '../../core/course/course';
import { toWorldPoint, type Pose } from '../../core/geometry/pose';
import { getDriverSideSign } from '../car/carLayout';
import type { Placement, PropName } from '../models/props';
import type { RoadMap } from './roadMap';

const SIGNAL_SETBACK_M = 0.7;
/** Distance of the first head past the stop line. */
const SIGNAL_DISTANCE_M = 0.5;
/** Candidate distances past the stop line for the second head, in order of preference. */
const REPEATER_DISTANCES_M = [14, 16, 18, 20, 22, 24, 12, 10, 8];

/** Returns the props that the course itself specifies: obstacles, road signs and signals. */
export function listCourseProps(course: Course, roadMap: RoadMap): Placement[] {
  const { obstacles, roadSigns, lights, trafficSide } = course;
  const courseProps: { name: PropName; pose: Pose }[] = [
    ...obstacles.map((obstacle) => ({ name: obstacle.kind, pose: obstacle })),
    ...roadSigns.map((sign) => ({
      name: getSignName(sign, trafficSide),
      pose: { ...sign, heading: sign.heading + Math.PI },
    })),
    ...lights
      .flatMap((light) => listSignalPoses(light, trafficSide, roadMap))
      .map((pose) => ({ name: 'signal' as const, pose })),
  ];
  return courseProps.map((prop, index) => ({ ...prop, scale: 1, variantIndex: index }));
}

/**
 * Returns a head beside the stop line, and a second one past the junction, because a driver who
 * waits at the line cannot see the first.
 */
export function listSignalPoses(
  { stopLine, roadWidthM }: LightCycle,
  trafficSide: TrafficSide,
  roadMap: RoadMap,
): Pose[] {
  const leftM = -getDriverSideSign(trafficSide) * (roadWidthM / 2 + SIGNAL_SETBACK_M);
  const createPose = (forwardM: number): Pose => ({
    ...toWorldPoint(stopLine, { forwardM, leftM }),
    heading: stopLine.heading + Math.PI,
  });
  const repeater = REPEATER_DISTANCES_M.map(createPose).find(
    (pose) => roadMap.measureDistanceM(pose, SIGNAL_SETBACK_M) > SIGNAL_SETBACK_M / 2,
  );
  const primary = createPose(SIGNAL_DISTANCE_M);
  return repeater ? [primary, repeater] : [primary];
}

function getSignName({ kind }: RoadSign, trafficSide: TrafficSide): PropName {
  if (kind !== 'uTurn') return `${kind}Sign`;
  return trafficSide === 'right' ? 'uTurnLeftSign' : 'uTurnRightSign';
}
