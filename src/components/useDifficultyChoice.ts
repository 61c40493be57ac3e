import { useTranslation } from 'react-i18next';

import { DIFFICULTIES, type Difficulty } from '../core/course/difficulty';
import { useSetting } from '../state/useSetting';
import type { ChoiceProps } from '../ui/SegmentedControl';
import { useUpdateSettings } from './useUpdateSettings';

type DifficultyChoice = Pick<ChoiceProps<Difficulty>, 'value' | 'onChange'>;

/** Returns the props of a control that chooses a difficulty. By default it edits the setting. */
export function useDifficultyChoice(choice?: DifficultyChoice): ChoiceProps<Difficulty> {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  return {
    label: t('common.difficulty'),
    options: DIFFICULTIES,
    formatOption: (difficulty) => t(`difficulties.${difficulty}.name`),
    value: useSetting('difficulty'),
    onChange: (difficulty) => updateSettings({ difficulty }),
    ...choice,
  };
}
