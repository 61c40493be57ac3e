import FlatQueue from 'flatqueue';

import { advancePose, type Pose } from '../../core/geometry/pose';
import { wrapAngle } from '../../core/geometry/scalar';
import { MIN_TURNING_RADIUS_M } from '../../core/vehicle/steering';
import { computeArcCost, isSameMove, type Arc } from './arc';
import { connectNode } from './connectNode';
import type { SearchNode, SearchProblem, SearchTarget, Solution } from './searchProblem';
import { createSweepState, sweepArc, type Margin, type PlanningSpace } from './sweepArc';

interface SearchPass extends Margin {
  /** Length of a motion primitive. An obstacle can cut it short, down to `minMoveM`. */
  readonly stepM: number;
  readonly minMoveM: number;
  /**
   * The search visits each cell once. The heading resolution is that of a full-lock arc this long.
   */
  readonly cellM: number;
  readonly maxNodeCount: number;
}

/** Each pass has a smaller `marginM` and a finer resolution than the one before. */
const SEARCH_PASSES: readonly SearchPass[] = [
  {
    marginM: 0.38,
    clearanceGainPerM: 0.2,
    stepM: 1.5,
    minMoveM: 0.7,
    cellM: 0.6,
    maxNodeCount: 25,
  },
  {
    marginM: 0.22,
    clearanceGainPerM: 0.1,
    stepM: 1.2,
    minMoveM: 0.5,
    cellM: 0.6,
    maxNodeCount: 80,
  },
  { marginM: 0.14, clearanceGainPerM: 0, stepM: 1, minMoveM: 0.3, cellM: 0.4, maxNodeCount: 600 },
  {
    marginM: 0.07,
    clearanceGainPerM: 0,
    stepM: 0.6,
    minMoveM: 0.15,
    cellM: 0.15,
    maxNodeCount: 4000,
  },
];
const PRIMITIVE_ANGLES_DEG = [0, 180, -180, 540, -540];
/** Far above the cost of a meter, which makes the search greedy: fast, but not optimal. */
const HEURISTIC_COST_PER_M = 3;
/** After its first solution, the search tries this many more nodes for a better one. */
const IMPROVEMENT_NODE_COUNT = 30;
const TARGETS_PER_NODE = 3;
const NODES_PER_YIELD = 3;

/** Hybrid A*. It yields every few nodes, and returns `null` when no pass finds a path. */
export function* searchPath<Target extends SearchTarget>(
  problem: SearchProblem<Target>,
): Generator<void, Solution<Target> | null> {
  for (const pass of SEARCH_PASSES) {
    const solution = yield* runSearchPass(problem, pass);
    if (solution !== null) return solution;
  }
  return null;
}

function* runSearchPass<Target extends SearchTarget>(
  problem: SearchProblem<Target>,
  pass: SearchPass,
): Generator<void, Solution<Target> | null> {
  let solution: Solution<Target> | null = null;
  let maxCost = Infinity;
  let { maxNodeCount } = pass;
  let nodeCount = 0;
  for (const node of exploreNodes(problem, pass)) {
    const reachedTarget = problem.findTargetAt?.(node.state.pose);
    const targets = reachedTarget ? [reachedTarget] : selectTargets(problem.targets, nodeCount);
    const improvement = connectNode(problem, node, targets, { margin: pass, maxCost });
    if (improvement !== null) {
      if (solution === null) maxNodeCount = nodeCount + IMPROVEMENT_NODE_COUNT;
      solution = improvement;
      maxCost = improvement.cost;
    }
    if (nodeCount % NODES_PER_YIELD === 0) yield;
    nodeCount += 1;
    if (nodeCount >= maxNodeCount) break;
  }
  return solution;
}

/** The start tries every target. Later nodes cycle through evenly spread subsets. */
function selectTargets<Target>(targets: readonly Target[], nodeIndex: number): readonly Target[] {
  if (nodeIndex === 0) return targets;
  const stride = Math.ceil(targets.length / TARGETS_PER_NODE);
  return targets.filter((_, index) => (index + nodeIndex) % stride === 0);
}

/** Yields reachable nodes, best first. A primitive is checked for clearance when it is dequeued. */
function* exploreNodes<Target extends SearchTarget>(
  problem: SearchProblem<Target>,
  pass: SearchPass,
): Generator<SearchNode, void> {
  const { space } = problem;
  const queue = new FlatQueue<{ parent: SearchNode; arc: Arc }>();
  const visitedCells = new Set<string>();
  const primitives = PRIMITIVE_ANGLES_DEG.flatMap((steeringWheelAngleDeg) =>
    [pass.stepM, -pass.stepM].map((lengthM) => ({ lengthM, steeringWheelAngleDeg })),
  );

  function expandNode(parent: SearchNode): void {
    for (const arc of primitives) {
      const pose = advancePose(
        parent.state.pose,
        arc.lengthM,
        space.computeCurvaturePerM(arc.steeringWheelAngleDeg),
      );
      const cost = parent.cost + computeArcCost(parent.arcs.at(-1), arc);
      queue.push({ parent, arc }, cost + estimateRemainingCost(problem, pose));
    }
  }

  const root = { state: createSweepState(space, problem.start), arcs: [], cost: 0 };
  yield root;
  expandNode(root);
  for (let entry = queue.pop(); entry !== undefined; entry = queue.pop()) {
    const node = createChildNode(space, entry.parent, entry.arc, pass);
    if (node === null) continue;
    const cellKey = toCellKey(node.state.pose, entry.arc, pass.cellM);
    if (visitedCells.has(cellKey)) continue;
    visitedCells.add(cellKey);
    yield node;
    expandNode(node);
  }
}

function createChildNode(
  space: PlanningSpace,
  parent: SearchNode,
  primitive: Arc,
  pass: SearchPass,
): SearchNode | null {
  const state = sweepArc(space, parent.state, primitive, pass);
  const arc = { ...primitive, lengthM: state.lengthM };
  const previous = parent.arcs.at(-1);
  const minLengthM = isSameMove(primitive, previous) ? 0 : pass.minMoveM;
  if (Math.abs(arc.lengthM) <= minLengthM) return null;
  return { state, arcs: [...parent.arcs, arc], cost: parent.cost + computeArcCost(previous, arc) };
}

function toCellKey({ x, z, heading }: Pose, arc: Arc, cellM: number): string {
  const headingIndex = Math.round((wrapAngle(heading) * MIN_TURNING_RADIUS_M) / cellM);
  return `${Math.round(x / cellM)} ${Math.round(z / cellM)} ${headingIndex} ${arc.lengthM > 0}`;
}

function estimateRemainingCost<Target extends SearchTarget>(
  { targets, measureDetourM }: SearchProblem<Target>,
  pose: Pose,
): number {
  const detourM = measureDetourM?.(pose) ?? 0;
  let minCost = Infinity;
  for (const target of targets) {
    const turnM = wrapAngle(target.pose.heading - pose.heading) * MIN_TURNING_RADIUS_M;
    const distanceM = Math.hypot(target.pose.x - pose.x, target.pose.z - pose.z, turnM);
    minCost = Math.min(
      minCost,
      Math.max(distanceM, detourM) * HEURISTIC_COST_PER_M + target.remainingCost,
    );
  }
  return minCost;
}
