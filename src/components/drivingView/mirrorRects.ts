import { clamp } from '../../core/geometry/scalar';
import type { MirrorId, ScreenRect } from '../../scene/sceneProps';
import type { Size } from '../../ui/layout';

const DOOR_MIRROR_SIZE = { width: 126, height: 84 };
export const REAR_MIRROR_SIZE = { width: 160, height: 50 };
const ENLARGEMENT_FACTOR = 1.8;
const MIN_MIRROR_GAP = 8;
const PHONE_AREA_WIDTH = 366;
/** The rest of an area's height keeps the road in view between the mirrors. */
const MAX_HEIGHT_SHARE = 0.4;
const MIN_SCALE = 0.55;
const MAX_SCALE = 1.7;

export interface MirrorAnchors {
  /** The size of the mirrors, relative to that on a typical phone. */
  readonly scale: number;
  /** The middle of the rear-view mirror's upper edge. */
  readonly rear: { readonly centerX: number; readonly top: number };
  /** The outer edges of the door mirrors, and their lower edge. They enlarge up and inward. */
  readonly doors: {
    readonly left: number;
    readonly right: number;
    readonly bottom: number;
    readonly maxHeight: number;
  };
}

export function computeMirrorRects(
  { scale, rear, doors }: MirrorAnchors,
  enlargedId: MirrorId | null,
): Record<MirrorId, ScreenRect> {
  const getScale = (id: MirrorId): number =>
    id === enlargedId ? scale * ENLARGEMENT_FACTOR : scale;
  const maxDoorScale = Math.min(
    doors.maxHeight / DOOR_MIRROR_SIZE.height,
    (doors.right - doors.left - MIN_MIRROR_GAP) / DOOR_MIRROR_SIZE.width - scale,
  );
  const leftSize = scaleSize(DOOR_MIRROR_SIZE, Math.min(getScale('left'), maxDoorScale));
  const rightSize = scaleSize(DOOR_MIRROR_SIZE, Math.min(getScale('right'), maxDoorScale));
  const rearSize = scaleSize(REAR_MIRROR_SIZE, getScale('rear'));
  return {
    left: { ...leftSize, left: doors.left, top: doors.bottom - leftSize.height },
    right: {
      ...rightSize,
      left: doors.right - rightSize.width,
      top: doors.bottom - rightSize.height,
    },
    rear: { ...rearSize, left: rear.centerX - rearSize.width / 2, top: rear.top },
  };
}

/** Puts the rear-view mirror at the top of `area` and the door mirrors in its lower corners. */
export function anchorMirrorsIn({ left, top, width, height }: ScreenRect): MirrorAnchors {
  const fittingScale = Math.min(
    (MAX_HEIGHT_SHARE * height) / (REAR_MIRROR_SIZE.height + DOOR_MIRROR_SIZE.height),
    width / PHONE_AREA_WIDTH,
  );
  const scale = clamp(fittingScale, MIN_SCALE, MAX_SCALE);
  return {
    scale,
    rear: { centerX: left + width / 2, top },
    doors: {
      left,
      right: left + width,
      bottom: top + height,
      maxHeight: height - scale * REAR_MIRROR_SIZE.height - MIN_MIRROR_GAP,
    },
  };
}

function scaleSize({ width, height }: Size, scale: number): Size {
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
