import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';

import { Footer, FOOTER_FADE_HEIGHT } from './Footer';
import { layout, useIsLandscape, useScreenMargin } from './layout';
import { Row } from './Row';
import { MIN_TOUCH_SIZE, RADII, SPACING, useTheme } from './theme';

interface HeroLayoutProps extends PropsWithChildren {
  /** Fills the picture area. `coveredInsets` is the part that the toolbar and the panel hide. */
  readonly renderHero: (coveredInsets: EdgeInsets) => ReactNode;
  /** The least share of a portrait screen's height for the picture. It grows into spare room. */
  readonly minHeroRatio: number;
  /** Controls that float over the top of the picture. */
  readonly toolbar?: ReactNode;
  /** Buttons that stay in view below the scrolling content. */
  readonly footer: ReactNode;
}

/** A picture with a panel over its lower edge, or over its right edge in landscape. */
export function HeroLayout({
  renderHero,
  minHeroRatio,
  toolbar,
  footer,
  children,
}: HeroLayoutProps): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isLandscape = useIsLandscape();
  const screenMargin = useScreenMargin();

  const background = { backgroundColor: theme.background };
  const toolbarTop = insets.top + 10;
  const margins = isLandscape
    ? {
        paddingLeft: SPACING.screenMargin,
        paddingRight: Math.max(SPACING.screenMargin, insets.right),
      }
    : { paddingHorizontal: screenMargin };
  const hero = renderHero({
    top: toolbarTop + MIN_TOUCH_SIZE / 2,
    left: insets.left,
    right: isLandscape ? RADII.sheet : 0,
    bottom: isLandscape ? 0 : RADII.sheet,
  });

  return (
    <View style={[layout.fill, background, isLandscape && styles.landscape]}>
      {isLandscape && <View style={styles.sideHero}>{hero}</View>}
      <View style={[layout.fill, isLandscape && [styles.sidePanel, background]]}>
        <ScrollView bounces={false} contentContainerStyle={styles.growing}>
          {!isLandscape && (
            <View style={[styles.growing, { minHeight: height * minHeroRatio + RADII.sheet }]}>
              {hero}
            </View>
          )}
          <View style={[styles.content, margins, !isLandscape && [styles.lowerPanel, background]]}>
            {children}
          </View>
        </ScrollView>
        <Footer style={margins}>{footer}</Footer>
      </View>
      <Row
        style={[
          styles.toolbar,
          { top: toolbarTop, paddingLeft: Math.max(insets.left, 16) },
          isLandscape && styles.sideToolbar,
        ]}
      >
        {toolbar}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  landscape: { flexDirection: 'row' },
  sideHero: { width: '46%', marginRight: -RADII.sheet },
  sidePanel: {
    borderTopLeftRadius: RADII.sheet,
    borderBottomLeftRadius: RADII.sheet,
    overflow: 'hidden',
  },
  lowerPanel: {
    marginTop: -RADII.sheet,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  content: {
    paddingTop: SPACING.screenMargin,
    paddingBottom: FOOTER_FADE_HEIGHT,
    gap: SPACING.cardGap,
  },
  toolbar: {
    position: 'absolute',
    width: '100%',
    justifyContent: 'space-between',
    paddingRight: 16,
    pointerEvents: 'box-none',
  },
  sideToolbar: { width: '46%', paddingRight: RADII.sheet + 16 },
});
