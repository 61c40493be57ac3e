import DatabaseIcon from 'lucide-react-native/icons/database';
import RotateCcwIcon from 'lucide-react-native/icons/rotate-ccw';
import TrafficConeIcon from 'lucide-react-native/icons/traffic-cone';
import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { useStackNavigation } from '../screens/routes';
import { NewerDatabaseError } from '../storage/migrations';
import { Button } from '../ui/Button';
import { MessageState, WarningSign } from '../ui/MessageState';

export function StartupErrorScreen({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const cause = error instanceof NewerDatabaseError ? 'newerData' : 'startup';
  return (
    <MessageState
      illustration={<WarningSign icon={DatabaseIcon} />}
      title={t(`errors.${cause}.title`)}
      body={t(`errors.${cause}.body`)}
    >
      <Button label={t('common.retry')} icon={RotateCcwIcon} onPress={onRetry} />
    </MessageState>
  );
}

export function CrashState({ onLeave }: { onLeave: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <MessageState
      illustration={<WarningSign icon={TrafficConeIcon} />}
      title={t('errors.crash.title')}
      body={t('errors.crash.body')}
    >
      <Button label={t('common.backToCourses')} onPress={onLeave} />
    </MessageState>
  );
}

/** Confines a rendering error to its screen, and offers a fresh navigation stack. */
export function ScreenErrorBoundary({ children }: PropsWithChildren): ReactElement {
  const navigation = useStackNavigation();
  return (
    <ErrorBoundary
      fallback={<CrashState onLeave={() => navigation.reset({ routes: [{ name: 'Tabs' }] })} />}
    >
      {children}
    </ErrorBoundary>
  );
}
