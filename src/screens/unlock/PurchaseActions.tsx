import BadgeCheckIcon from 'lucide-react-native/icons/badge-check';
import CarFrontIcon from 'lucide-react-native/icons/car-front';
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import LockOpenIcon from 'lucide-react-native/icons/lock-open';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useStoreActions } from '../../components/useStoreActions';
import { useMasterPackProduct } from '../../state/usePurchases';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { Icon, PlateBadge } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { ActionRow, ListRow } from '../../ui/ListRow';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';

export function PurchaseActions(): ReactElement {
  const { t } = useTranslation();
  const { activeAction, isPurchasePending, startAction } = useStoreActions();
  return (
    <>
      <ListCard>
        {isPurchasePending ? (
          <ListRow
            leading={<PlateBadge icon={HourglassIcon} color="yellow" />}
            title={t('store.pending.title')}
            subtitle={t('store.pending.body')}
          />
        ) : (
          <PriceRow />
        )}
      </ListCard>
      <View>
        <Button
          label={t('unlock.purchase')}
          icon={LockOpenIcon}
          isBusy={activeAction === 'purchase'}
          isDisabled={activeAction === 'restore'}
          onPress={() => startAction('purchase')}
        />
        <Button
          variant="link"
          label={t('unlock.restore')}
          isBusy={activeAction === 'restore'}
          isDisabled={activeAction === 'purchase'}
          onPress={() => startAction('restore')}
        />
      </View>
    </>
  );
}

export function OwnedActions({ onContinue }: { onContinue: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ListCard>
        <ListRow
          leading={<PlateBadge icon={LockOpenIcon} color="green" />}
          title={t('store.owned.title')}
          subtitle={t('store.owned.body')}
        />
      </ListCard>
      <Button label={t('unlock.continue')} icon={CarFrontIcon} onPress={onContinue} />
    </>
  );
}

function PriceRow(): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { data: product, isFetching, refetch } = useMasterPackProduct();

  if (product !== undefined && product.status !== 'available') {
    return (
      <ActionRow
        leading={<Icon glyph={WifiOffIcon} color={theme.errorText} size={24} />}
        title={t('unlock.noPrice')}
        subtitle={t('unlock.reloadPrice')}
        isBusy={isFetching}
        onPress={refetch}
      />
    );
  }
  return (
    <Row gap={8} style={styles.priceRow}>
      <Icon glyph={BadgeCheckIcon} color={theme.successText} size={22} />
      <Text preset="label" style={layout.fill}>
        {t('unlock.oneTime')}
      </Text>
      {product ? (
        <Text preset="counter">{product.displayPrice}</Text>
      ) : (
        <ActivityIndicator accessibilityLabel={t('unlock.loadingPrice')} color={theme.accent} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  priceRow: { minHeight: 56, paddingHorizontal: SPACING.cardPadding },
});
