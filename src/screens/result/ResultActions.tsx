import CirclePlayIcon from 'lucide-react-native/icons/circle-play';
import HistoryIcon from 'lucide-react-native/icons/history';
import RotateCcwIcon from 'lucide-react-native/icons/rotate-ccw';
import SignpostIcon from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createSnapshot, findPracticeTimeSec } from '../../guidance/snapshot';
import type { RunResult } from '../../state/run/run';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/Footer';
import { useReturnToCourses, useStackNavigation } from '../routes';
import { useStartRun } from '../useStartRun';

export function ResultActions({
  result: { run, attempt, recording },
}: {
  result: RunResult;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const returnToCourses = useReturnToCourses();
  const startRun = useStartRun(run.context);
  const hasMistake =
    attempt.status === 'failed' || typeof attempt.diagnosis?.causeTimeSec === 'number';

  function practiceMistake(): void {
    const snapshot = createSnapshot(
      run.context,
      recording,
      findPracticeTimeSec(recording, attempt.diagnosis),
    );
    startRun({ snapshot, recoveryPath: null });
  }

  return (
    <>
      <Button label={t('common.retry')} icon={RotateCcwIcon} onPress={() => startRun(null)} />
      {run.practice !== null && (
        <Button
          variant="tinted"
          label={t('result.practiceAgain')}
          icon={HistoryIcon}
          onPress={() => startRun(run.practice)}
        />
      )}
      {run.practice === null && hasMistake && (
        <Button
          variant="tinted"
          label={t('result.practiceMistake')}
          icon={HistoryIcon}
          onPress={practiceMistake}
        />
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('result.replay')}
          icon={CirclePlayIcon}
          onPress={() => navigation.navigate('Replay', { source: 'result' })}
        />
        <Button
          variant="secondary"
          label={t('tabs.Courses')}
          icon={SignpostIcon}
          onPress={returnToCourses}
        />
      </ButtonRow>
    </>
  );
}
