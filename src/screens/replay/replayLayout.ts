import type { ViewStyle } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';

import type { ViewLayout } from '../../components/drivingView/DrivingView';
import { anchorMirrorsIn } from '../../components/drivingView/mirrorRects';
import type { Size } from '../../ui/layout';
import { MIN_TOUCH_SIZE, RADII } from '../../ui/theme';

const SIDE_PANEL_WIDTH = 300;
const PANEL_HEIGHT = 296;
const COMPACT_PANEL_HEIGHT = 216;
const MIN_SCREEN_HEIGHT_FOR_LIST = 700;
export const TELEMETRY_HEIGHT = 52;
const GAP = 10;

interface ReplayLayout extends ViewLayout {
  /** The scene's part of the screen. It continues under the panel's rounded corners. */
  readonly sceneSize: Size;
  /** Keeps the controls over the scene clear of the notch and the panel. */
  readonly scenePadding: ViewStyle;
  readonly panelStyle: ViewStyle;
  /** A short screen has room for the marker list or the practice button, not for both. */
  readonly showsMarkerList: boolean;
}

export function computeReplayLayout(
  { width, height }: Size,
  insets: EdgeInsets,
  captionHeight: number,
): ReplayLayout {
  const isLandscape = width > height;
  const showsMarkerList = isLandscape || height >= MIN_SCREEN_HEIGHT_FOR_LIST;
  const panelWidth = SIDE_PANEL_WIDTH + insets.right;
  const panelHeight = (showsMarkerList ? PANEL_HEIGHT : COMPACT_PANEL_HEIGHT) + insets.bottom;
  const visibleWidth = isLandscape ? width - panelWidth : width;
  const visibleHeight = isLandscape ? height - insets.bottom : height - panelHeight;
  const sceneSize = isLandscape
    ? { width: visibleWidth + RADII.sheet, height }
    : { width, height: visibleHeight + RADII.sheet };

  const left = Math.max(insets.left, 14);
  const right = visibleWidth - 14;
  const top = insets.top + MIN_TOUCH_SIZE + captionHeight + 2 * GAP;
  const bottom = visibleHeight - TELEMETRY_HEIGHT - 2 * GAP;
  const freeArea = { left, top, width: right - left, height: bottom - top };
  return {
    showsMarkerList,
    sceneSize,
    scenePadding: {
      paddingTop: insets.top + GAP,
      paddingLeft: left,
      paddingRight: sceneSize.width - right,
      paddingBottom: sceneSize.height - visibleHeight + GAP,
    },
    panelStyle: {
      ...(isLandscape
        ? {
            top: 0,
            width: panelWidth,
            paddingRight: insets.right,
            borderBottomLeftRadius: RADII.sheet,
          }
        : { left: 0, height: panelHeight, borderTopRightRadius: RADII.sheet }),
      paddingBottom: Math.max(insets.bottom, 12),
    },
    freeArea,
    mirrorAnchors: anchorMirrorsIn(freeArea),
  };
}
