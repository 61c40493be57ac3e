import LogOutIcon from 'lucide-react-native/icons/log-out';
import PlayIcon from 'lucide-react-native/icons/play';
import RotateCcwIcon from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CourseSign } from '../../components/CourseSign';
import { DiagnosisCard } from '../../components/DiagnosisCard';
import { formatRunTitle } from '../../components/formatRunTitle';
import { diagnoseActiveRun } from '../../state/run/diagnoseActiveRun';
import { useRunActor } from '../../state/run/useRun';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { TintBadge } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { ActionRow } from '../../ui/ListRow';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { useReturnToCourses } from '../routes';
import { RecoveryRow } from './RecoveryRow';
import { useDriveSession } from './useDriveSession';

export function PauseSheet(): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const runActor = useRunActor();
  const returnToCourses = useReturnToCourses();
  const { run } = useDriveSession();
  const [diagnosis] = useState(() => diagnoseActiveRun(run));
  const { context } = run;
  const { course } = context;

  return (
    <Sheet>
      <Row gap={14}>
        <CourseSign course={course} size={50} />
        <View style={layout.fill}>
          <Text role="heading" preset="title">
            {t('pause.title')}
          </Text>
          <Text preset="bodySmall" color={theme.muted}>
            {formatRunTitle(t, context)} • {t('pause.note')}
          </Text>
        </View>
      </Row>
      {diagnosis !== null && <DiagnosisCard diagnosis={diagnosis} />}
      <Button
        label={t('pause.resume')}
        icon={PlayIcon}
        onPress={() => runActor.send({ type: 'RESUME' })}
      />
      <ListCard>
        <ActionRow
          leading={<TintBadge icon={RotateCcwIcon} />}
          title={t('pause.restart.title')}
          subtitle={t('pause.restart.body')}
          onPress={() => runActor.send({ type: 'RESTART', courseContext: context, practice: null })}
        />
        {!course.freeDrive && <RecoveryRow />}
        <ActionRow
          leading={<TintBadge icon={LogOutIcon} />}
          title={t('pause.quit.title')}
          subtitle={t('pause.quit.body')}
          onPress={returnToCourses}
        />
      </ListCard>
    </Sheet>
  );
}
