import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Picture } from '@/components/answer/picture';
import { Button } from '@/components/ui/button';
import { Card, HeroCard } from '@/components/ui/card';
import { Header } from '@/components/ui/header';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { SpokenGuide } from '@/components/ui/spoken-guide';
import { Stars } from '@/components/ui/stars';
import { Text } from '@/components/ui/text';
import { Pill } from '@/components/ui/tinted';
import { useChild } from '@/hooks/use-child';
import { useOpen } from '@/hooks/use-open';
import { dialogueApi } from '@/lib/api/dialogue';
import type { ScenarioCard } from '@/shared/contracts/dialogue';
import { LIMITS } from '@/shared/limits';

type CardProps = ScenarioCard & { onPress: () => void };

function CurrentScenario({ title, mission, picture, lastPlay, onPress }: CardProps) {
  const { t } = useTranslation();
  const action = !lastPlay ? 'start' : lastPlay.isOver ? 'again' : 'keepTalking';
  return (
    <HeroCard subject="english" className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <Text variant="tag" color="onFill">
            {t('dialogue.forYourUnit')}
          </Text>
          <Text variant="heading" color="onFill" role="heading" aria-level={2}>
            {title}
          </Text>
          <Text variant="caption" color="onFill">
            {mission}
          </Text>
        </View>
        <Picture name={picture} size="small" />
      </View>
      <Button variant="onEnglish" icon="mic" label={t(`dialogue.${action}`)} onPress={onPress} />
    </HeroCard>
  );
}

function OtherScenario({ title, mission, picture, lastPlay, onPress }: CardProps) {
  const standing = lastPlay?.isOver ? (
    <Stars count={lastPlay.goalsReached} />
  ) : (
    lastPlay && <Pill tone="english" label={`${lastPlay.turns}/${LIMITS.dialogueTurns}`} />
  );
  return (
    <Card>
      <ListRow
        leading={<Picture name={picture} size="tiny" />}
        title={title}
        detail={mission}
        trailing={standing}
        onPress={onPress}
      />
    </Card>
  );
}

export function ScenariosScreen() {
  const { t } = useTranslation();
  const open = useOpen();
  const query = dialogueApi.useScenariosQuery(useChild().id);
  return (
    <Screen
      header={
        <Header title={t('dialogue.title')} detail={t('dialogue.choose')}>
          {query.currentData && <SpokenGuide text={t('dialogue.guide')} />}
        </Header>
      }
    >
      <QueryView query={query} skeleton={['hero', 'row', 'row', 'row']}>
        {(cards) =>
          cards.map((card) => {
            const Scenario = card.isCurrent ? CurrentScenario : OtherScenario;
            return (
              <Scenario
                key={card.id}
                {...card}
                onPress={() => open({ name: 'Dialogue', params: { scenarioId: card.id } })}
              />
            );
          })
        }
      </QueryView>
    </Screen>
  );
}
