import { measureDistanceM } from '../../core/geometry/point';
import {
  computeArcCost,
  computeTransitionCost,
  isSameMove,
  LENGTH_COST_PER_M,
  mergeArcs,
  type Arc,
} from './arc';
import { listConnections } from './connections';
import type { SearchNode, SearchProblem, SearchTarget, Solution } from './searchProblem';
import { sweepArc, type Margin, type PlanningSpace } from './sweepArc';

const CONNECTION_LOCKS_DEG = [540, 360, 180, 90];
const MAX_CONNECTION_DISTANCE_M = 20;
/** A learner cannot drive a shorter move with any accuracy. */
const MIN_MOVE_M = 0.4;
const SHORT_MOVE_M = 1.5;
const SHORT_MOVE_COST_PER_M = 3;
const NEGLIGIBLE_LENGTH_M = 1e-6;
/** Only the cheapest connections are checked for clearance: one for each target, and these. */
const EXTRA_SWEEP_COUNT = 6;

/**
 * Returns the cheapest clear path that connects `node` to one of `targets` for less than `maxCost`.
 */
export function connectNode<Target extends SearchTarget>(
  { space, isAcceptable }: SearchProblem<Target>,
  node: SearchNode,
  targets: readonly Target[],
  { margin, maxCost }: { margin: Margin; maxCost: number },
): Solution<Target> | null {
  const connections = targets
    .flatMap((target) => listCandidates(space, node, target, maxCost))
    .sort((first, second) => first.cost - second.cost)
    .slice(0, EXTRA_SWEEP_COUNT + targets.length);
  for (const connection of connections) {
    if (!isClear(space, node, connection.arcs, margin)) continue;
    const solution = { ...connection, arcs: mergeArcs([...node.arcs, ...connection.arcs]) };
    if (isAcceptable?.(solution) ?? true) return solution;
  }
  return null;
}

function listCandidates<Target extends SearchTarget>(
  space: PlanningSpace,
  node: SearchNode,
  target: Target,
  maxCost: number,
): Solution<Target>[] {
  const { pose } = node.state;
  const distanceM = measureDistanceM(pose, target.pose);
  const fixedCost = node.cost + target.remainingCost;
  if (
    distanceM > MAX_CONNECTION_DISTANCE_M ||
    fixedCost + distanceM * LENGTH_COST_PER_M >= maxCost
  ) {
    return [];
  }

  const previous = node.arcs.at(-1);
  const next = target.remainingArcs.at(0);
  const candidates: Solution<Target>[] = [];
  for (const lockDeg of CONNECTION_LOCKS_DEG) {
    const radiusM = 1 / space.computeCurvaturePerM(lockDeg);
    for (const connection of listConnections(pose, target.pose, lockDeg, radiusM)) {
      const arcs = connection.filter(({ lengthM }) => Math.abs(lengthM) > NEGLIGIBLE_LENGTH_M);
      const cost = fixedCost + computeConnectionCost(previous, arcs, next);
      if (cost < maxCost) candidates.push({ arcs, target, cost });
    }
  }
  return candidates;
}

/** Returns `Infinity` when one of `arcs` is too short to be a move of its own. */
function computeConnectionCost(
  previous: Arc | undefined,
  arcs: readonly Arc[],
  next: Arc | undefined,
): number {
  let cost = computeTransitionCost(arcs.at(-1) ?? previous, next);
  for (let index = 0; index < arcs.length; index += 1) {
    const arc = arcs[index];
    const before = index === 0 ? previous : arcs[index - 1];
    const after = index === arcs.length - 1 ? next : arcs[index + 1];
    cost += computeArcCost(before, arc);
    const lengthM = Math.abs(arc.lengthM);
    if (lengthM >= SHORT_MOVE_M || isSameMove(arc, before) || isSameMove(arc, after)) continue;
    if (lengthM < MIN_MOVE_M) return Infinity;
    cost += (SHORT_MOVE_M - lengthM) * SHORT_MOVE_COST_PER_M;
  }
  return cost;
}

function isClear(
  space: PlanningSpace,
  node: SearchNode,
  arcs: readonly Arc[],
  margin: Margin,
): boolean {
  let { state } = node;
  for (const arc of arcs) {
    const sweep = sweepArc(space, state, arc, margin);
    if (sweep.lengthM !== arc.lengthM) return false;
    state = sweep;
  }
  return true;
}
