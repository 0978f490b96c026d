import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Picture } from '@/components/answer/picture';
import { Card, HeroCard } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { StatTile } from '@/components/ui/stat-tile';
import { Text } from '@/components/ui/text';
import type { DialogueSummary } from '@/shared/contracts/dialogue';
import { GoalList } from './mission-card';
import { Sentence } from './sentence';
import type { DialogueFlow } from './use-dialogue';

interface SummaryProps extends Pick<DialogueFlow, 'play'> {
  summary: DialogueSummary;
  picture: string;
}

export function Summary({
  summary: { feedback, goals, turns, wordCount, bestLines, toPractise },
  picture,
  play,
}: SummaryProps) {
  const { t } = useTranslation();
  const isComplete = goals.every(({ isReached }) => isReached);
  return (
    <View role="region" aria-label={t('dialogue.summary.title')} className="gap-3 py-1">
      <HeroCard subject="english" className="gap-1.5">
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="tag" color="onFill">
              {t('dialogue.summary.title')}
            </Text>
            <Text variant="heading" color="onFill" role="heading" aria-level={2}>
              {t(isComplete ? 'dialogue.summary.complete' : 'dialogue.summary.begun')}
            </Text>
          </View>
          <Picture name={picture} size="small" />
        </View>
        <Text color="onFill">{feedback}</Text>
        <GoalList goals={goals} />
      </HeroCard>
      <View className="flex-row flex-wrap gap-3">
        <StatTile value={turns} label={t('dialogue.summary.turns', { count: turns })} />
        <StatTile value={wordCount} label={t('dialogue.summary.words', { count: wordCount })} />
      </View>
      {toPractise.length > 0 && (
        <Section title={t('dialogue.summary.practise')}>
          {toPractise.map((suggestion) => (
            <Card key={suggestion.sentence}>
              <Text variant="tag" color="englishInk">
                {suggestion.tip}
              </Text>
              <Sentence {...suggestion} play={play} />
              {suggestion.said !== null && (
                <Text variant="caption" color="muted">
                  {t('dialogue.summary.youSaid', { said: suggestion.said })}
                </Text>
              )}
            </Card>
          ))}
        </Section>
      )}
      {bestLines.length > 0 && (
        <Section title={t('dialogue.summary.best')}>
          <Card className="gap-3">
            {bestLines.map((line) => (
              <Sentence key={line} sentence={line} play={play} />
            ))}
          </Card>
        </Section>
      )}
    </View>
  );
}
