import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Checkbox } from '@/components/ui/checkbox';
import { Header } from '@/components/ui/header';
import { OptionGroup } from '@/components/ui/option-tile';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { Callout } from '@/components/ui/tinted';
import { UnsavedGuard } from '@/components/ui/unsaved-guard';
import type { FamilyLimits } from '@/shared/contracts/family';
import { LIMIT_CHOICES, LIMIT_NAMES, limitText, type LimitName } from './limit-choices';
import { ProofSheet } from './proof-sheet';
import { useLimitsEditor } from './use-limits-editor';

interface LimitFieldProps {
  name: LimitName;
  saved: FamilyLimits;
  limits: FamilyLimits;
  onChange: (limits: FamilyLimits) => void;
}

function LimitField({ name, saved, limits, onChange }: LimitFieldProps) {
  const { t } = useTranslation();
  // The server's own default may be none of the usual choices.
  const values = [...new Set([...LIMIT_CHOICES[name].values, saved[name]])];
  return (
    <View className="gap-2">
      <OptionGroup
        label={t(`settings.limits.${name}.title`)}
        options={values.map((value, index) => ({ value: index, label: limitText(value) }))}
        value={values.indexOf(limits[name])}
        onChange={(index) => onChange({ ...limits, [name]: values[index] })}
      />
      <Text variant="caption" color="muted">
        {t(`settings.limits.${name}.detail`)}
      </Text>
    </View>
  );
}

export function LimitsScreen() {
  const { t } = useTranslation();
  const { query, draft, setDraft, zone, hasChanges, save } = useLimitsEditor();
  const [isProving, setIsProving] = useState(false);
  return (
    <Screen
      header={<Header title={t('settings.limits.title')} />}
      footer={
        query.currentData && (
          <Button label={t('common.save')} disabled={!hasChanges} onPress={() => setIsProving(true)} />
        )
      }
    >
      <QueryView query={query} skeleton={['row', 'card', 'card', 'card']}>
        {(saved) => (
          <>
            <Callout tone="primary" text={t('settings.limits.promise')} />
            {LIMIT_NAMES.map((name) => (
              <LimitField key={name} name={name} saved={saved} limits={draft ?? saved} onChange={setDraft} />
            ))}
            {zone.family ? (
              <Text variant="caption" color="muted">
                {t('settings.limits.zone', { zone: zone.family })}
              </Text>
            ) : null}
            {zone.phone ? (
              <Checkbox
                label={t('settings.limits.usePhoneZone', { zone: zone.phone })}
                checked={zone.adoptsZone}
                onChange={zone.setAdoptsZone}
              />
            ) : null}
            {isProving && (
              <ProofSheet
                title={t('settings.proof.title')}
                text={t('settings.limits.whyProof')}
                confirm={{ label: t('settings.limits.confirm') }}
                onProof={(proof) => save(draft ?? saved, proof)}
                onClose={() => setIsProving(false)}
              />
            )}
          </>
        )}
      </QueryView>
      {hasChanges && <UnsavedGuard />}
    </Screen>
  );
}
