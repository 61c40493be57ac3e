import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import heroImage from '../../assets/images/hero.jpg';
import { useIsLandscape } from '../ui/layout';

/** The picture of the parked learner's car. It fills its parent. */
export function HeroImage(): ReactElement {
  return <Image aria-hidden source={heroImage} resizeMode="cover" style={styles.image} />;
}

/** The same picture for `HeroLayout`, shaded in portrait so that the status bar stays legible. */
export function HeroBanner(): ReactElement {
  if (useIsLandscape()) return <HeroImage />;
  return (
    <>
      <HeroImage />
      <LinearGradient
        colors={['rgba(8, 48, 120, 0.7)', 'rgba(8, 48, 120, 0)']}
        style={styles.shade}
      />
      <StatusBar style="light" />
    </>
  );
}

const styles = StyleSheet.create({
  shade: { height: 96 },
  image: { position: 'absolute', width: '100%', height: '100%' },
});
