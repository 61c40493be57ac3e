import AwardIcon from 'lucide-react-native/icons/award';
import GaugeIcon from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttemptFilter } from '../../core/attempt/attempt';
import { useProgress } from '../../state/useAttempts';
import { ListCard } from '../../ui/Card';
import { PlateBadge, TintBadge } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';

/** Explains the chosen difficulty and how to master the course. */
export function RulesCard({ courseId, difficulty }: AttemptFilter): ReactElement {
  const { t } = useTranslation();
  const isMastered = useProgress().data?.masteredCourseIds.includes(courseId) ?? false;
  return (
    <ListCard>
      <ListRow
        leading={<TintBadge icon={GaugeIcon} />}
        title={t(`difficulties.${difficulty}.name`)}
        subtitle={t(`difficulties.${difficulty}.rules`)}
      />
      <ListRow
        leading={
          isMastered ? (
            <PlateBadge icon={AwardIcon} color="yellow" />
          ) : (
            <TintBadge icon={AwardIcon} />
          )
        }
        title={t(isMastered ? 'mastery.mastered' : 'mastery.title')}
        subtitle={t('mastery.rule')}
      />
    </ListCard>
  );
}
