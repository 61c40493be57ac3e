import DatabaseIcon from 'lucide-react-native/icons/database';
import RefreshCwIcon from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRunActor, useRunSelector } from '../../state/run/useRun';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { PlateBadge } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { useTheme } from '../../ui/theme';

export function SaveFailureCard(): ReactElement | null {
  const { t } = useTranslation();
  const theme = useTheme();
  const runActor = useRunActor();
  const hasFailed = useRunSelector(({ context }) => context.saveState.status === 'failed');
  if (!hasFailed) return null;
  return (
    <Card role="alert" style={[styles.card, { backgroundColor: theme.errorTint }]}>
      <ListRow
        leading={<PlateBadge icon={DatabaseIcon} color="red" />}
        title={t('errors.saveRun.title')}
        subtitle={t('errors.saveRun.body')}
      />
      <View style={styles.action}>
        <Button
          variant="secondary"
          label={t('result.saveAgain')}
          icon={RefreshCwIcon}
          onPress={() => runActor.send({ type: 'RETRY_SAVE' })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 0 }, action: { padding: 14, paddingTop: 2 } });
