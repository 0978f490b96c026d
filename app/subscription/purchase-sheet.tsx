import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { ErrorCallout } from '@/components/ui/tinted';
import { useAttempt } from '@/hooks/use-attempt';
import { usePurchaseMutation } from '@/lib/api/billing';
import { dotted } from '@/lib/dotted';
import { showToast } from '@/lib/toast';
import type { Plan } from '@/shared/contracts/billing';
import { LIMITS } from '@/shared/limits';

interface PurchaseSheetProps {
  plan: Plan;
  takesCode: boolean;
  onClose: () => void;
}

export function PurchaseSheet({ plan, takesCode, onClose }: PurchaseSheetProps) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [purchase] = usePurchaseMutation();
  const { attempt, isBusy, error } = useAttempt();

  const buy = () =>
    attempt(async () => {
      await purchase({ planId: plan.id, code }).unwrap();
      showToast(t('subscription.bought'));
      onClose();
    });

  return (
    <Sheet
      title={dotted(t(`subscription.plan.${plan.id}`), t('subscription.months', { count: plan.months }))}
      onClose={onClose}
    >
      <Text color="muted">{t(takesCode ? 'subscription.codeDetail' : 'subscription.detail.none')}</Text>
      {takesCode && (
        <TextField
          label={t('subscription.code')}
          placeholder="XXXX-XXXX-XXXX-XXXX"
          value={code}
          onChangeText={setCode}
          onSubmitEditing={buy}
          maxLength={LIMITS.activationCodeLength}
          autoCapitalize="characters"
          autoCorrect={false}
          autoFocus
        />
      )}
      <ErrorCallout error={error} />
      <Button
        label={takesCode ? t('subscription.activate') : t('subscription.confirm', { price: plan.priceYuan })}
        disabled={takesCode && !code.trim()}
        busy={isBusy}
        onPress={buy}
      />
    </Sheet>
  );
}
