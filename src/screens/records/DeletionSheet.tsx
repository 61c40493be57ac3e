import Trash2Icon from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CourseId } from '../../courses/catalog';
import { Button } from '../../ui/Button';
import { ModalSheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

interface DeletionSheetProps {
  readonly scope: 'attempt' | 'course';
  readonly courseId: CourseId;
  readonly onConfirm: () => void;
  readonly onClose: () => void;
}

export function DeletionSheet({
  scope,
  courseId,
  onConfirm,
  onClose,
}: DeletionSheetProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  return (
    <ModalSheet onClose={onClose}>
      <Text role="heading" preset="title">
        {t(`records.deletion.${scope}.title`)}
      </Text>
      <Text color={theme.muted}>
        {t(`records.deletion.${scope}.body`, { course: t(`courses.${courseId}.name`) })}
      </Text>
      <Button
        variant="destructive"
        label={t(`records.deletion.${scope}.confirm`)}
        icon={Trash2Icon}
        onPress={onConfirm}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </ModalSheet>
  );
}
