import { Platform } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';

import type { ViewLayout } from '../../components/drivingView/DrivingView';
import { anchorMirrorsIn, REAR_MIRROR_SIZE } from '../../components/drivingView/mirrorRects';
import type { Size } from '../../ui/layout';
import { MIN_TOUCH_SIZE } from '../../ui/theme';

export const HUD_GAP = 8;
export const INSTRUMENTS_HEIGHT = 60;
export const GUIDANCE_HEIGHT = 56;
export const STEERING_GAUGE_HEIGHT = 38;
const LANDSCAPE_INSTRUMENTS_WIDTH = 286;
/** The target sign and the three round buttons. */
const LANDSCAPE_TOOLBAR_WIDTH = 256;

/** A drag that starts at the screen's edge is Android's back gesture. */
const MIN_CONTROL_MARGIN = Platform.OS === 'android' ? 28 : 12;

export interface DriveLayout extends ViewLayout {
  readonly isLandscape: boolean;
  /** Whether the rear-view mirror fits in the top row. Otherwise it takes the row below. */
  readonly fitsRearMirror: boolean;
  /** The distance from the HUD to the edges of the screen. */
  readonly padding: {
    readonly paddingTop: number;
    readonly paddingBottom: number;
    readonly paddingHorizontal: number;
  };
  /** The further distance from the HUD's edges to the wheel and pedals. */
  readonly controlsInset: number;
  readonly instrumentsWidth: number;
  readonly wheelSize: number;
  readonly brakeWidth: number;
  readonly acceleratorWidth: number;
}

export function computeDriveLayout(size: Size, insets: EdgeInsets): DriveLayout {
  return size.width > size.height
    ? computeLandscapeLayout(size, insets)
    : computePortraitLayout(size, insets);
}

function computePortraitLayout({ width, height }: Size, insets: EdgeInsets): DriveLayout {
  const scale = Math.min((width - 2 * MIN_CONTROL_MARGIN) / 366, 1.25);
  const margin = width > 500 ? 28 : 12;
  const padding = {
    paddingTop: insets.top + 10,
    paddingBottom: Math.max(insets.bottom + 4, 16),
    paddingHorizontal: margin,
  };
  const wheelSize = Math.round(168 * scale);
  const top = padding.paddingTop + INSTRUMENTS_HEIGHT + GUIDANCE_HEIGHT + 2 * HUD_GAP;
  const bottom = height - padding.paddingBottom - wheelSize - STEERING_GAUGE_HEIGHT - 2 * HUD_GAP;
  return {
    isLandscape: false,
    fitsRearMirror: false,
    padding,
    controlsInset: Math.max(MIN_CONTROL_MARGIN - margin, 0),
    instrumentsWidth: Math.min(width - 2 * margin - MIN_TOUCH_SIZE - HUD_GAP, 400),
    wheelSize,
    brakeWidth: Math.round(96 * scale),
    acceleratorWidth: Math.round(64 * scale),
    freeArea: { left: 0, top, width, height: bottom - top },
    mirrorAnchors: anchorMirrorsIn({
      left: margin,
      top: top + HUD_GAP / 2,
      width: width - 2 * margin,
      height: bottom - top - HUD_GAP,
    }),
  };
}

function computeLandscapeLayout({ width, height }: Size, insets: EdgeInsets): DriveLayout {
  const scale = Math.min(height / 390, 1.3);
  const margin = Math.max(insets.left + 8, insets.right + 8, MIN_CONTROL_MARGIN);
  const padding = {
    paddingTop: insets.top + 10,
    paddingBottom: Math.max(insets.bottom, 16),
    paddingHorizontal: margin,
  };
  const wheelSize = Math.round(156 * scale);
  const instrumentsWidth = Math.min(
    LANDSCAPE_INSTRUMENTS_WIDTH,
    width - 2 * margin - LANDSCAPE_TOOLBAR_WIDTH - HUD_GAP,
  );
  const top = padding.paddingTop + INSTRUMENTS_HEIGHT + HUD_GAP;
  const left = margin + wheelSize + 2 * HUD_GAP;
  const controlsTop = height - padding.paddingBottom - wheelSize - HUD_GAP;

  const gapLeft = margin + instrumentsWidth;
  const gapRight = width - margin - LANDSCAPE_TOOLBAR_WIDTH;
  const fitsRearMirror = gapRight - gapLeft >= scale * REAR_MIRROR_SIZE.width + 2 * HUD_GAP;
  return {
    isLandscape: true,
    fitsRearMirror,
    padding,
    controlsInset: 0,
    instrumentsWidth,
    wheelSize,
    brakeWidth: Math.round(96 * scale),
    acceleratorWidth: Math.round(64 * scale),
    freeArea: {
      left,
      top,
      width: width - 2 * left,
      height: height - top - padding.paddingBottom - GUIDANCE_HEIGHT,
    },
    mirrorAnchors: {
      scale,
      rear: fitsRearMirror
        ? { centerX: (gapLeft + gapRight) / 2, top: padding.paddingTop + 4 }
        : { centerX: width / 2, top: top + 4 },
      doors: {
        left: margin,
        right: width - margin,
        bottom: controlsTop,
        maxHeight: controlsTop - top,
      },
    },
  };
}
