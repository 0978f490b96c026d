import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ParentGate } from '@/components/parent-gate';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Header } from '@/components/ui/header';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tinted';
import { COURSE_LOOKS } from '@/constants/theme';
import { useAppSelector } from '@/hooks/use-store';
import { useOfferQuery, useRestoreMutation } from '@/lib/api/billing';
import { errorText } from '@/lib/api/errors';
import { showToast } from '@/lib/toast';
import type { PlanId } from '@/shared/contracts/billing';
import { PlanPicker } from './plan-picker';
import { PurchaseSheet } from './purchase-sheet';
import { StatusCard } from './status-card';

export function SubscriptionScreen() {
  const { t } = useTranslation();
  const offer = useOfferQuery();
  const [restore, restoring] = useRestoreMutation();
  const [planId, setPlanId] = useState<PlanId>('term');
  const [sheet, setSheet] = useState<'gate' | 'purchase'>();
  // Locked courses lead a child here, and a child is shown no price.
  const [isParent, setIsParent] = useState(useAppSelector((state) => state.session.parentGateOpen));
  const close = () => setSheet(undefined);
  const { plans, subscription, takesCode = true } = offer.currentData ?? {};
  const plan = plans?.find(({ id }) => id === planId);
  const action = subscription?.status === 'active' ? 'extend' : 'buy';

  async function restorePurchase() {
    const { data, error } = await restore();
    const outcome = data?.status === 'active' ? 'restored' : 'nothingToRestore';
    showToast(error ? errorText(error) : t(`subscription.${outcome}`));
  }

  return (
    <Screen
      header={<Header title={t('subscription.title')} />}
      footer={
        plan &&
        (isParent ? (
          <Button label={t(`subscription.${action}`, { price: plan.priceYuan })} onPress={() => setSheet('purchase')} />
        ) : (
          <Button icon="lock-outline" label={t('subscription.seePlans')} onPress={() => setSheet('gate')} />
        ))
      }
    >
      <QueryView query={offer} skeleton={['hero', 'card', 'row', 'row', 'row']}>
        {(loaded) => (
          <>
            <StatusCard {...loaded.subscription} />
            {isParent && <PlanPicker plans={loaded.plans} value={planId} onChange={setPlanId} />}
            <Card className="gap-3">
              <ListRow
                leading={<IconTile {...COURSE_LOOKS.topic} />}
                title={t('subscription.topics')}
                detail={t('subscription.topicsDetail')}
              />
              <ListRow
                leading={<IconTile {...COURSE_LOOKS.holiday} />}
                title={t('subscription.holidays')}
                detail={t('subscription.holidaysDetail')}
              />
            </Card>

            <Text variant="caption" color="muted">
              {t('subscription.alwaysFree')}
            </Text>
            <Button
              variant="quiet"
              label={t('subscription.restore')}
              busy={restoring.isLoading}
              onPress={restorePurchase}
            />
          </>
        )}
      </QueryView>
      {sheet === 'gate' && !isParent && (
        <Sheet title={t('children.gateTitle')} onClose={close}>
          <ParentGate onPassed={() => setIsParent(true)} />
        </Sheet>
      )}
      {plan && sheet === 'purchase' && <PurchaseSheet plan={plan} takesCode={takesCode} onClose={close} />}
    </Screen>
  );
}
