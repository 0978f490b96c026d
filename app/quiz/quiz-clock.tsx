import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill } from '@/components/ui/tinted';
import { useSecondsUntil } from '@/hooks/use-seconds-until';

export function QuizClock({ deadline }: { deadline: number }) {
  const { t } = useTranslation();
  const seconds = useSecondsUntil(deadline);
  const time = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  return (
    <View accessible role="timer" aria-label={`${t('quiz.timeLeft')} ${time}`} className="mr-3 min-w-[88px]">
      <Pill icon="timer" tone={seconds <= 60 ? 'warning' : 'primary'} label={time} />
    </View>
  );
}
