import { useQuery } from '@tanstack/react-query';
import RouteIcon from 'lucide-react-native/icons/route';
import RouteOffIcon from 'lucide-react-native/icons/route-off';
import { useEffect, useId, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { planRecoveryPath } from '../../guidance/planner/planRecoveryPath';
import { createStoppedState } from '../../guidance/snapshot';
import type { Practice } from '../../state/run/run';
import { useRunActor } from '../../state/run/useRun';
import { runInSlices } from '../../state/runInSlices';
import { PlateBadge, TintBadge } from '../../ui/Icon';
import { ActionRow, ListRow } from '../../ui/ListRow';
import { useDriveSession } from './useDriveSession';

/** The pause menu's row that plans a recovery path and continues the run along it as practice. */
export function RecoveryRow(): ReactElement {
  const { t } = useTranslation();
  const runActor = useRunActor();
  const { context, loop } = useDriveSession().run;
  const [isRequested, setIsRequested] = useState(
    runActor.getSnapshot().context.isRecoveryRequested,
  );

  // Closing the menu unmounts this row, which aborts the query's signal.
  const { data: practice, isFetching } = useQuery({
    queryKey: ['recoveryPath', useId()],
    enabled: isRequested,
    gcTime: 0,
    throwOnError: true,
    structuralSharing: false,
    async queryFn({ signal }): Promise<Practice | null> {
      const snapshot = createStoppedState(loop.getState());
      const recoveryPath = await runInSlices(planRecoveryPath(context, snapshot), signal);
      return recoveryPath && { snapshot, recoveryPath };
    },
  });

  useEffect(() => {
    if (practice) runActor.send({ type: 'RESTART', courseContext: context, practice });
  }, [runActor, context, practice]);

  if (practice === null) {
    return (
      <ListRow
        leading={<PlateBadge icon={RouteOffIcon} color="yellow" />}
        title={t('pause.noRecovery.title')}
        subtitle={t('pause.noRecovery.body')}
      />
    );
  }
  return (
    <ActionRow
      leading={<TintBadge icon={RouteIcon} />}
      title={t('pause.recovery.title')}
      subtitle={t(isFetching ? 'pause.planning' : 'pause.recovery.body')}
      isBusy={isFetching}
      onPress={() => setIsRequested(true)}
    />
  );
}
