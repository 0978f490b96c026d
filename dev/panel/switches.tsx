import { useState } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { Section } from '@/components/ui/section';
import { TextField } from '@/components/ui/text-field';
import { useAccountQuery } from '@/lib/api/auth';
import { errorCode, errorText } from '@/lib/api/errors';
import { showToast } from '@/lib/toast';
import { SUBSCRIPTION_STATUSES } from '@/shared/enums';
import { devApi } from './dev-api';

const MODEL_FAULTS = { blocked: 'Blocked reply', timeout: 'Time-out', refusal: 'Refusal', misbehave: 'Misbehaves' };
const READER_FAULTS = { unreadable: 'Unreadable', timeout: 'Times out' };
const ROW = 'flex-row flex-wrap gap-x-2';

export function Switches({ onDone }: { onDone: () => void }) {
  const [heard, setHeard] = useState('');
  const [steerModel] = devApi.useSteerModelMutation();
  const [steerReader] = devApi.useSteerReaderMutation();
  const [steerTranscriber] = devApi.useSteerTranscriberMutation();
  const [switchSubscription] = devApi.useSwitchSubscriptionMutation();
  const current = useAccountQuery().data?.subscriptionStatus;

  async function report(request: Promise<{ error?: unknown }>) {
    const { error } = await request;
    showToast(!error ? 'Set' : errorCode(error) === 'notFound' ? 'The real service is in use' : errorText(error));
    onDone();
  }

  return (
    <>
      <TextField
        label="The transcriber hears next"
        placeholder="Empty for silence"
        value={heard}
        onChangeText={setHeard}
      />
      <View className={ROW}>
        <Chip label="Hear this" onPress={() => report(steerTranscriber({ text: heard }))} />
        <Chip label="Fail instead" onPress={() => report(steerTranscriber({ fails: true }))} />
      </View>
      <Section title="The model’s next reply">
        <View className={ROW}>
          {Object.entries(MODEL_FAULTS).map(([behaviour, label]) => (
            <Chip key={behaviour} label={label} onPress={() => report(steerModel(behaviour))} />
          ))}
        </View>
      </Section>
      <Section title="The next paper">
        <View className={ROW}>
          {Object.entries(READER_FAULTS).map(([outcome, label]) => (
            <Chip key={outcome} label={label} onPress={() => report(steerReader(outcome))} />
          ))}
        </View>
      </Section>
      <Section title="Subscription">
        <View role="radiogroup" className={ROW}>
          {SUBSCRIPTION_STATUSES.map((status) => (
            <Chip
              key={status}
              label={status}
              selected={status === current}
              onPress={() => report(switchSubscription({ status }))}
            />
          ))}
        </View>
      </Section>
    </>
  );
}
