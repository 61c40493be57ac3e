import type { Point } from '../../core/geometry/point';
import type { Pose } from '../../core/geometry/pose';
import type { Arc } from './arc';
import type { PlanningSpace, SweepState } from './sweepArc';

/** A pose at which a path may end. */
export interface SearchTarget {
  readonly pose: Pose;
  /** What the car drives after the target. */
  readonly remainingArcs: readonly Arc[];
  readonly remainingCost: number;
}

export interface SearchProblem<Target extends SearchTarget> {
  readonly space: PlanningSpace;
  readonly start: Pose;
  readonly targets: readonly Target[];
  /** Returns the distance to the targets around obstacles, for a start that is far from them. */
  readonly measureDetourM?: (point: Point) => number;
  /** Returns a target at `pose` if a path may end there too, as it may anywhere in a goal box. */
  readonly findTargetAt?: (pose: Pose) => Target | null;
  /** Rejects a path for a reason other than clearance. */
  readonly isAcceptable?: (solution: Solution<Target>) => boolean;
}

export interface Solution<Target extends SearchTarget> {
  /** From the start to the target. */
  readonly arcs: readonly Arc[];
  readonly target: Target;
  readonly cost: number;
}

/** A path from the start, with the state at its end. */
export interface SearchNode {
  readonly state: SweepState;
  readonly arcs: readonly Arc[];
  readonly cost: number;
}
