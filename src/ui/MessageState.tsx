import DatabaseIcon from 'lucide-react-native/icons/database';
import RotateCcwIcon from 'lucide-react-native/icons/rotate-ccw';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Icon, type IconGlyph } from './Icon';
import { layout } from './layout';
import { Plate } from './Plate';
import { Text } from './Text';
import { COLORS, SPACING, useTheme } from './theme';

interface MessageStateProps extends PropsWithChildren {
  readonly illustration: ReactNode;
  readonly title: string;
  readonly body?: string;
}

/** An empty or error state. `children` are the buttons that lead out of it. */
export function MessageState({
  illustration,
  title,
  body,
  children,
}: MessageStateProps): ReactElement {
  const theme = useTheme();
  return (
    <ScrollView
      style={{ backgroundColor: theme.background }}
      contentContainerStyle={styles.container}
    >
      {illustration}
      <View style={styles.content}>
        <Text role="heading" preset="heading" isCentered>
          {title}
        </Text>
        {body !== undefined && (
          <Text color={theme.muted} isCentered>
            {body}
          </Text>
        )}
        <View style={styles.actions}>{children}</View>
      </View>
    </ScrollView>
  );
}

/** A yellow diamond warning sign with `icon` on it. */
export function WarningSign({ icon, size = 96 }: { icon: IconGlyph; size?: number }): ReactElement {
  return (
    <View style={[layout.centered, { width: size * 1.25, height: size * 1.25 }]}>
      <Plate
        color="yellow"
        radius={size * 0.2}
        keylineInset={size * 0.06}
        style={[styles.diamond, { width: size, height: size }]}
      />
      <Icon glyph={icon} color={COLORS.neutral900} size={size * 0.5} />
    </View>
  );
}

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <View style={[layout.fill, layout.centered, { backgroundColor: theme.background }]}>
      <ActivityIndicator
        accessibilityLabel={t('common.loading')}
        size="large"
        color={theme.accent}
      />
    </View>
  );
}

export function LoadErrorState({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <MessageState
      illustration={<WarningSign icon={DatabaseIcon} />}
      title={t('errors.load.title')}
      body={t('errors.load.body')}
    >
      <Button label={t('common.retry')} icon={RotateCcwIcon} onPress={onRetry} />
    </MessageState>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.screenMargin,
    rowGap: 24,
    columnGap: 48,
  },
  content: { width: '100%', maxWidth: 300, gap: 8 },
  actions: { marginTop: 14, gap: SPACING.buttonGap },
  diamond: { position: 'absolute', transform: [{ rotate: '45deg' }] },
});
