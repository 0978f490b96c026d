import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TeacherSays } from '@/components/teacher/teacher-says';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { Tinted } from '@/components/ui/tinted';
import { digitsIn } from '@/lib/digits';
import { seededRandom } from '@/shared/random';

/** Two two-digit numbers whose ones carry. */
function drawSum() {
  const random = seededRandom(Date.now());
  const addend = () => random.int(2, 8) * 10 + random.int(6, 9);
  return { first: addend(), second: addend() };
}

export function ParentGate({ onPassed }: { onPassed: () => void }) {
  const { t } = useTranslation();
  const [{ first, second }, setSum] = useState(drawSum);
  const [answer, setAnswer] = useState('');
  const [hasMissed, setHasMissed] = useState(false);

  function check() {
    if (Number(answer) === first + second) return onPassed();
    setSum(drawSum());
    setAnswer('');
    setHasMissed(true);
  }

  return (
    <>
      <TeacherSays text={t('children.gateDetail')} />
      <Tinted tone="primary" className="items-center rounded-card p-5">
        <Text variant="title" color="primaryInk">{`${first} + ${second} = ?`}</Text>
      </Tinted>
      <TextField
        label={t('children.gateAnswer')}
        variant="heading"
        value={answer}
        onChangeText={(text) => setAnswer(digitsIn(text))}
        onSubmitEditing={check}
        error={hasMissed && !answer ? t('children.gateWrong') : undefined}
        inputMode="numeric"
        maxLength={3}
        autoFocus
      />
      <Button label={t('common.continue')} disabled={!answer} onPress={check} />
    </>
  );
}
