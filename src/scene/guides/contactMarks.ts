import { Group } from 'three';

import { lerp } from '../../core/geometry/scalar';
import type { CurbHitEvent } from '../../core/simulation/runEvent';
import { PALETTE } from '../palette';
import { getDecalTint, type Materials } from '../rendering/materials';
import { createMesh, LAYERS, ORIGIN, replaceGeometry } from '../rendering/meshes';
import type { Guide } from './guide';
import { createRingGeometry, type Ring } from './rings';

const RING_DURATION_SEC = 1.2;
const RING_SCALE_RANGE = [0.9, 1.6] as const;
const MAX_MARK_COUNT = 20;
const MARK: readonly Ring[] = [
  { innerRadiusM: 0, outerRadiusM: 0.13, color: PALETTE.contact, alpha: 1 },
  { innerRadiusM: 0.13, outerRadiusM: 0.18, color: PALETTE.white, alpha: 1 },
];
const RING: readonly Ring[] = [
  { innerRadiusM: 0, outerRadiusM: 0.42, color: PALETTE.contact, alpha: 0.45 },
  { innerRadiusM: 0.42, outerRadiusM: 0.5, color: PALETTE.contact, alpha: 1 },
  { innerRadiusM: 0.72, outerRadiusM: 0.77, color: PALETTE.contact, alpha: 0.6 },
];

/** Marks the curb hits so far, and draws a ring that widens and fades around the latest. */
export function createContactMarks(materials: Materials): Guide {
  const marks = createMesh(createRingGeometry([], MARK), materials, 'guide', LAYERS.mainView);
  const ring = createMesh(
    createRingGeometry([ORIGIN], RING),
    materials,
    'contactRing',
    LAYERS.mainView,
  );
  const root = new Group().add(marks, ring);
  let latestMarkedHit: CurbHitEvent | undefined;

  function showRing({ point, t }: CurbHitEvent, runTimeSec: number): void {
    const ageRatio = (runTimeSec - t) / RING_DURATION_SEC;
    ring.visible = ageRatio < 1;
    ring.position.set(point.x, 0, point.z);
    ring.scale.setScalar(lerp(...RING_SCALE_RANGE, ageRatio));
    getDecalTint(materials.contactRing).w = 1 - ageRatio ** 2;
  }

  return {
    root,
    showFrame({ events, runTimeSec }) {
      const hits = events.filter(
        (event): event is CurbHitEvent => event.type === 'curbHit' && event.t <= runTimeSec,
      );
      const latestHit = hits.at(-1);
      root.visible = latestHit !== undefined;
      if (latestHit === undefined) return;
      showRing(latestHit, runTimeSec);
      if (latestHit === latestMarkedHit) return;
      latestMarkedHit = latestHit;
      const points = hits.slice(-MAX_MARK_COUNT).map(({ point }) => point);
      replaceGeometry(marks, createRingGeometry(points, MARK));
    },
  };
}
