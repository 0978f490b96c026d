import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OptionTile } from '@/components/ui/option-tile';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { Pill } from '@/components/ui/tinted';
import { dotted } from '@/lib/dotted';
import type { Plan, PlanId } from '@/shared/contracts/billing';

interface PlanPickerProps {
  plans: Plan[];
  value: PlanId;
  onChange: (planId: PlanId) => void;
}

const monthlyPrice = ({ priceYuan, months }: Plan) => priceYuan / months;

export function PlanPicker({ plans, value, onChange }: PlanPickerProps) {
  const { t } = useTranslation();
  const dearest = Math.max(...plans.map(monthlyPrice));
  return (
    <Section title={t('subscription.choose')}>
      <View role="radiogroup" aria-label={t('subscription.choose')} className="gap-2">
        {plans.map((plan) => {
          const selected = plan.id === value;
          const percent = Math.floor(100 * (1 - monthlyPrice(plan) / dearest));
          const perMonth = t('subscription.perMonth', { price: monthlyPrice(plan).toFixed(2) });
          return (
            <OptionTile key={plan.id} selected={selected} onPress={() => onChange(plan.id)}>
              <View className="w-full flex-row items-center gap-2 px-1.5">
                <View className="flex-1">
                  <View className="flex-row flex-wrap items-center gap-x-2">
                    <Text variant="label">{t(`subscription.plan.${plan.id}`)}</Text>
                    {percent > 0 && <Pill tone="success" label={t('subscription.saving', { percent })} />}
                  </View>
                  <Text variant="caption" color={selected ? 'primaryInk' : 'muted'}>
                    {dotted(t('subscription.months', { count: plan.months }), plan.months > 1 ? perMonth : null)}
                  </Text>
                </View>
                <Text variant="heading" color={selected ? 'primaryInk' : 'foreground'}>{`¥${plan.priceYuan}`}</Text>
              </View>
            </OptionTile>
          );
        })}
      </View>
    </Section>
  );
}
