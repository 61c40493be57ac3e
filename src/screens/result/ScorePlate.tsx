import LottieView from 'lottie-react-native';
import TrophyIcon from 'lucide-react-native/icons/trophy';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import oneStarAnimation from '../../../assets/animations/stars1.json';
import twoStarAnimation from '../../../assets/animations/stars2.json';
import threeStarAnimation from '../../../assets/animations/stars3.json';
import { formatRunTitle } from '../../components/formatRunTitle';
import { Stars } from '../../components/Stars';
import { MAX_SCORE } from '../../core/scoring/score';
import { useAppModel } from '../../state/appModel';
import type { RunResult } from '../../state/run/run';
import { useRunSelector } from '../../state/run/useRun';
import { useSetting } from '../../state/useSetting';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Plate } from '../../ui/Plate';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { COLORS, PLATE_COLORS } from '../../ui/theme';
import { useCountUpFactor } from '../../ui/useCountUpFactor';

const STAR_ANIMATIONS = [oneStarAnimation, twoStarAnimation, threeStarAnimation];
const ANIMATION_SIZE = { width: 230, height: 92 };
const SPARKLES = [
  [40, 66, 1],
  [28, 112, 0.6],
  [112, 48, 0.55],
  [240, 46, 0.6],
  [304, 60, 1.1],
  [318, 108, 0.65],
];

/** The header of a completed run: stars, score and praise. */
export function ScorePlate({ result: { attempt, run } }: { result: RunResult }): ReactElement {
  const { t } = useTranslation();
  const { audioService } = useAppModel().services;
  const volume = useSetting('volume');
  const isMotionReduced = useReducedMotion();
  const isParking = run.context.course.goal?.kind !== 'stop';
  const praiseKey = (['oneStar', 'twoStars', isParking ? 'parked' : 'driven'] as const)[
    attempt.stars - 1
  ];

  useEffect(() => audioService.playEffect('star', volume), [audioService, volume]);

  return (
    <Plate color="blue" radius={26} keylineInset={6}>
      <Svg width="100%" height={140} viewBox="0 0 350 140" style={styles.sparkles}>
        {SPARKLES.map(([x, y, scale]) => (
          <Path
            key={x}
            d="M0 -7Q1 -1 7 0Q1 1 0 7Q-1 1 -7 0Q-1 -1 0 -7Z"
            transform={`translate(${x} ${y}) scale(${scale})`}
            fill="#FFE38F"
          />
        ))}
      </Svg>
      <View style={styles.content}>
        <Text preset="overline" color={COLORS.white} isCentered>
          {formatRunTitle(t, run.context)}
        </Text>
        <View
          accessible
          role="img"
          testID="result-stars"
          aria-label={t('common.starRating', { stars: attempt.stars })}
          style={[layout.centered, ANIMATION_SIZE]}
        >
          {isMotionReduced ? (
            <Stars count={attempt.stars} size={64} emptyColor={PLATE_COLORS.blue.edge} />
          ) : (
            <LottieView
              autoPlay
              loop={false}
              source={STAR_ANIMATIONS[attempt.stars - 1]}
              style={ANIMATION_SIZE}
              webStyle={ANIMATION_SIZE}
            />
          )}
        </View>
        <Row gap={14}>
          <TotalScore score={attempt.score} />
          <View style={styles.divider} />
          <Text role="heading" preset="heading" color={COLORS.white} style={styles.praise}>
            {t(`result.praise.${praiseKey}`)}
          </Text>
        </Row>
      </View>
      <NewBestBand score={attempt.score} />
    </Plate>
  );
}

function TotalScore({ score }: { score: number }): ReactElement {
  const { t } = useTranslation();
  const factor = useCountUpFactor();
  return (
    <View
      accessible
      role="img"
      testID="result-score"
      aria-label={t('common.points', { score })}
      style={styles.score}
    >
      <Text preset="score" color={COLORS.white} allowFontScaling={false}>
        {Math.round(score * factor)}
      </Text>
      <Text preset="bodyBold" color={COLORS.white} style={styles.maxScore}>
        /{MAX_SCORE}
      </Text>
    </View>
  );
}

function NewBestBand({ score }: { score: number }): ReactElement | null {
  const { t } = useTranslation();
  const saveState = useRunSelector(({ context }) => context.saveState);
  if (saveState.status !== 'saved') return null;
  const { previousBestScore } = saveState;
  if (previousBestScore !== null && score <= previousBestScore) return null;
  return (
    <Row gap={7} style={styles.band}>
      <Icon glyph={TrophyIcon} color={COLORS.neutral900} size={17} />
      <Text preset="label" color={COLORS.neutral900} style={layout.shrink}>
        {previousBestScore === null
          ? t('result.firstFinish')
          : t('result.newBest', { score: previousBestScore })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  sparkles: { position: 'absolute' },
  content: { alignItems: 'center', paddingHorizontal: 18, paddingTop: 20, paddingBottom: 14 },
  score: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: 3,
    minWidth: 108,
  },
  maxScore: { marginBottom: 4 },
  divider: { width: 1, height: 40, backgroundColor: 'rgba(255, 255, 255, 0.35)' },
  praise: { flexShrink: 1, maxWidth: 125 },
  band: {
    justifyContent: 'center',
    margin: 6,
    marginTop: -6,
    padding: 9,
    borderBottomLeftRadius: 20,
    borderBottomRightRadius: 20,
    backgroundColor: COLORS.yellow,
  },
});
