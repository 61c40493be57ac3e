import SignpostIcon from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { MessageState, WarningSign } from '../ui/MessageState';
import { useReturnToCourses } from './routes';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const returnToCourses = useReturnToCourses();
  return (
    <MessageState
      illustration={<WarningSign icon={SignpostIcon} />}
      title={t('errors.notFound.title')}
      body={t('errors.notFound.body')}
    >
      <Button label={t('common.backToCourses')} onPress={returnToCourses} />
    </MessageState>
  );
}
