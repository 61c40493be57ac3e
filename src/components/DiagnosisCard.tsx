import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Diagnosis } from '../core/attempt/diagnosis';
import { CoachCard } from './CoachCard';
import { useAdvice } from './useAdvice';

export function DiagnosisCard({ diagnosis }: { diagnosis: Diagnosis }): ReactElement {
  const { t } = useTranslation();
  const advice = useAdvice(diagnosis);
  const { contact } = diagnosis;
  const fault = t(`faults.${diagnosis.fault}.name`);
  const finding =
    contact === null
      ? t('coach.finding', { fault })
      : t('coach.contactFinding', {
          fault,
          bodyPart: t(`bodyParts.${contact.bodyPart}.inSentence`),
          obstacle: t(`obstacles.${contact.obstacleKind}.inSentence`),
        });
  return <CoachCard finding={finding} advice={advice} />;
}
