import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';

import { Footer, FOOTER_FADE_HEIGHT } from './Footer';
import { layout, useIsLandscape, useScreenMargin } from './layout';
import { Row } from './Row';
import { MIN_TOUCH_SIZE, RADII, SPACING, useTheme } from './theme';
import { TwoColumns } from './TwoColumns';

const TOOLBAR_MARGIN = 14;

interface HeroLayoutProps extends PropsWithChildren {
  /** Fills the picture area. `coveredInsets` is the part that the toolbar and the panel hide. */
  readonly renderHero: (coveredInsets: EdgeInsets) => ReactNode;
  /** The least share of a portrait screen's height for the picture. It grows into spare room. */
  readonly minHeroRatio: number;
  /** Controls that float over the top of the picture. */
  readonly toolbar?: ReactNode;
  /** Buttons that stay in view while the content scrolls. */
  readonly footer: ReactNode;
}

/** A screen of a picture, scrolling content and buttons. */
export function HeroLayout(props: HeroLayoutProps): ReactElement {
  const theme = useTheme();
  const isLandscape = useIsLandscape();
  return (
    <View style={[layout.fill, { backgroundColor: theme.background }]}>
      {isLandscape ? <LandscapeLayout {...props} /> : <PortraitLayout {...props} />}
    </View>
  );
}

function PortraitLayout({
  renderHero,
  minHeroRatio,
  toolbar,
  footer,
  children,
}: HeroLayoutProps): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const paddingHorizontal = useScreenMargin();
  return (
    <>
      <ScrollView bounces={false} contentContainerStyle={styles.growing}>
        <View style={[styles.growing, { minHeight: height * minHeroRatio + RADII.sheet }]}>
          {renderHero({
            top: insets.top + MIN_TOUCH_SIZE,
            left: 0,
            right: 0,
            bottom: RADII.sheet,
          })}
        </View>
        <View
          style={[
            styles.content,
            styles.panel,
            { paddingHorizontal, backgroundColor: theme.background },
          ]}
        >
          {children}
        </View>
      </ScrollView>
      <Footer style={{ paddingHorizontal }}>{footer}</Footer>
      <Row style={[styles.toolbar, { top: insets.top }]}>{toolbar}</Row>
    </>
  );
}

function LandscapeLayout({ renderHero, toolbar, footer, children }: HeroLayoutProps): ReactElement {
  return (
    <TwoColumns footer={footer} details={children}>
      <View style={styles.heroCard}>
        {renderHero({ top: MIN_TOUCH_SIZE, left: 0, right: 0, bottom: 0 })}
        <Row style={styles.toolbar}>{toolbar}</Row>
      </View>
    </TwoColumns>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  panel: {
    marginTop: -RADII.sheet,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  content: {
    paddingTop: SPACING.screenMargin,
    paddingBottom: FOOTER_FADE_HEIGHT,
    gap: SPACING.cardGap,
  },
  heroCard: { flexGrow: 1, borderRadius: RADII.card, overflow: 'hidden' },
  toolbar: {
    position: 'absolute',
    left: 0,
    right: 0,
    justifyContent: 'space-between',
    paddingHorizontal: TOOLBAR_MARGIN,
    paddingTop: 10,
    pointerEvents: 'box-none',
  },
});
