import type { MirrorId, ScreenRect } from '../../scene/sceneProps';
import type { Size } from '../../ui/layout';

const DOOR_MIRROR_SIZE = { width: 126, height: 84 };
export const REAR_MIRROR_SIZE = { width: 160, height: 50 };
const ENLARGED_SCALE = 1.8;
const MIN_MIRROR_GAP = 8;

export interface MirrorAnchors {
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
  { rear, doors }: MirrorAnchors,
  enlargedId: MirrorId | null,
): Record<MirrorId, ScreenRect> {
  const doorScale = Math.min(
    ENLARGED_SCALE,
    doors.maxHeight / DOOR_MIRROR_SIZE.height,
    (doors.right - doors.left - MIN_MIRROR_GAP) / DOOR_MIRROR_SIZE.width - 1,
  );
  const leftSize = scaleSize(
    DOOR_MIRROR_SIZE,
    Math.min(doorScale, enlargedId === 'left' ? Infinity : 1),
  );
  const rightSize = scaleSize(
    DOOR_MIRROR_SIZE,
    Math.min(doorScale, enlargedId === 'right' ? Infinity : 1),
  );
  const rearSize = scaleSize(REAR_MIRROR_SIZE, enlargedId === 'rear' ? ENLARGED_SCALE : 1);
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

function scaleSize({ width, height }: Size, scale: number): Size {
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
