import Slider from '@react-native-community/slider';
import LanguagesIcon from 'lucide-react-native/icons/languages';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUpdateSettings } from '../../components/useUpdateSettings';
import { LOCALE_SETTINGS, type Settings } from '../../core/settings/settings';
import { LANGUAGE_NAMES } from '../../i18n/i18n';
import { useSetting } from '../../state/useSetting';
import { PlateBadge, type IconGlyph } from '../../ui/Icon';
import { ActionRow, ListRow } from '../../ui/ListRow';
import { OptionSheet } from '../../ui/OptionSheet';
import { SegmentedControl, type ChoiceProps } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, useTheme, type PlateColor } from '../../ui/theme';
import { Toggle } from '../../ui/Toggle';

const SLIDER_STEPS_PER_UNIT = 10;

interface BadgeProps {
  readonly icon: IconGlyph;
  readonly color: PlateColor;
}

export function ChoiceRow<Value extends string>({
  icon,
  ...choice
}: ChoiceProps<Value> & Pick<BadgeProps, 'icon'>): ReactElement {
  return (
    <ListRow leading={<PlateBadge icon={icon} color="blue" />} title={choice.label}>
      <SegmentedControl {...choice} minSegmentWidth={66} style={styles.choice} />
    </ListRow>
  );
}

interface ToggleRowProps extends BadgeProps {
  readonly name: 'leftHanded' | 'ghostLines' | 'haptics';
  readonly subtitle?: string;
}

export function ToggleRow({ name, subtitle, ...badge }: ToggleRowProps): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const title = t(`settings.${name}`);
  return (
    <ListRow leading={<PlateBadge {...badge} />} title={title} subtitle={subtitle}>
      <Toggle
        label={title}
        value={useSetting(name)}
        onChange={(value) => updateSettings({ [name]: value })}
      />
    </ListRow>
  );
}

interface SliderRowProps extends BadgeProps {
  readonly name: 'steerSensitivity' | 'volume';
  readonly min: number;
  readonly max: number;
  readonly formatValue: (value: number) => string;
  readonly onCommit?: (value: number) => void;
}

export function SliderRow({
  name,
  min,
  max,
  formatValue,
  onCommit,
  ...badge
}: SliderRowProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const updateSettings = useUpdateSettings();
  const value = useSetting(name);
  const title = t(`settings.${name}`);

  // The native slider reports single-precision values, such as 0.699999988.
  const saveValue = (sliderValue: number): void =>
    updateSettings({
      [name]: Math.round(sliderValue * SLIDER_STEPS_PER_UNIT) / SLIDER_STEPS_PER_UNIT,
    });

  return (
    <View>
      <ListRow leading={<PlateBadge {...badge} />} title={title}>
        <Text preset="bodyBold" color={theme.accent}>
          {formatValue(value)}
        </Text>
      </ListRow>
      <Slider
        testID={`${name}-slider`}
        accessibilityLabel={title}
        accessibilityValue={{ text: formatValue(value) }}
        tapToSeek
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={1 / SLIDER_STEPS_PER_UNIT}
        minimumTrackTintColor={theme.accent}
        maximumTrackTintColor={theme.starEmpty}
        thumbTintColor={theme.accent}
        onValueChange={saveValue}
        onSlidingComplete={onCommit}
        style={styles.slider}
      />
    </View>
  );
}

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const locale = useSetting('locale');
  const [isOpen, setIsOpen] = useState(false);
  const title = t('settings.language');
  const formatLocale = (option: Settings['locale']): string =>
    option === 'system' ? t('settings.systemLanguage') : LANGUAGE_NAMES[option];
  return (
    <>
      <ActionRow
        leading={<PlateBadge icon={LanguagesIcon} color="green" />}
        title={title}
        value={formatLocale(locale)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          label={title}
          options={LOCALE_SETTINGS}
          value={locale}
          formatOption={formatLocale}
          onChange={(value) => updateSettings({ locale: value })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choice: { marginVertical: 4 },
  slider: { height: MIN_TOUCH_SIZE, marginTop: -10, marginLeft: 56, marginRight: 14 },
});
