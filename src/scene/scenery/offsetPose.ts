import { toWorldPoint, type Pose } from '../../core/geometry/pose';

/** Returns `pose` moved in its own frame. For a roadside pose, forward is toward the road. */
export function offsetPose(pose: Pose, forwardM: number, leftM: number): Pose {
  return { ...toWorldPoint(pose, { forwardM, leftM }), heading: pose.heading };
}
