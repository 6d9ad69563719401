import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEntitlement } from '../../src/hooks/deliveries/useEntitlement';
import { Button, Card, ErrorState, ListRow, Pill } from '../ui';

/** The subscription's status. It offers to buy and restore only where there is a store. */
export function EntitlementsRow(): ReactNode {
  const { t } = useTranslation();
  const { status, purchase, restore } = useEntitlement();
  if (status.error) return <ErrorState error={status.error} onRetry={status.refetch} />;
  if (!status.data) return null;
  const { state, product } = status.data;
  return (
    <Card>
      <ListRow
        icon="ribbon"
        tone="best"
        title={product?.title ?? t('entitlements.included')}
        detail={t(product ? 'entitlements.included' : 'entitlements.nothingToBuy')}
      >
        {state !== 'not_offered' && (
          <Pill title={t(`entitlements.states.${state}`)} tone={state === 'active' ? 'success' : 'muted'} />
        )}
      </ListRow>
      {product && state !== 'active' && (
        <Button
          variant="outline"
          title={t('entitlements.purchase', { price: product.price })}
          busy={purchase.busy}
          onPress={() => purchase.run(product.id)}
        />
      )}
      {product && (
        <Button variant="link" title={t('entitlements.restore')} busy={restore.busy} onPress={restore.run} />
      )}
    </Card>
  );
}
