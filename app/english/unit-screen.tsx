import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '@/app/navigation/routes';
import { Card } from '@/components/ui/card';
import { Header } from '@/components/ui/header';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { SpokenGuide } from '@/components/ui/spoken-guide';
import { Stars } from '@/components/ui/stars';
import { IconTile } from '@/components/ui/tinted';
import { useOpen } from '@/hooks/use-open';
import { dotted } from '@/lib/dotted';
import { pagesText, unitText } from '@/lib/page-range';
import { placeIn } from '@/lib/unit-progress';
import type { EnglishUnit } from '@/shared/contracts/english';
import { UNIT_SECTIONS, type UnitSection } from '@/shared/english';
import { SectionCard } from './section-card';
import { UnitHero } from './unit-hero';
import { useOpenedUnit } from './use-opened-unit';

function UnitPlan({ unit }: { unit: EnglishUnit }) {
  const { t } = useTranslation();
  const open = useOpen();
  const lessonId = unit.id;
  const next = UNIT_SECTIONS.map((section) => placeIn(unit, section)).find(({ done, total }) => done < total);
  const openSection = (section: UnitSection) => open({ name: 'EnglishSection', params: { lessonId, section } });
  const openQuiz = () => open({ name: 'Quiz', params: { lessonId } }, 'instead');
  const card = (section: UnitSection) => (
    <SectionCard
      place={placeIn(unit, section)}
      isNext={section === next?.section}
      onPress={() => openSection(section)}
    />
  );

  return (
    <>
      <UnitHero unit={unit} next={next} onGo={() => (next ? openSection(next.section) : openQuiz())} />
      <Section title={t('english.words')}>
        <View className="gap-2">
          {card('cards')}
          {card('spelling')}
        </View>
      </Section>
      <Section title={t('english.sentences')}>
        <View className="gap-2">
          {card('patterns')}
          {card('listening')}
          {card('speaking')}
        </View>
      </Section>
      <Section title={t('english.finish')}>
        <Card className="gap-3">
          <ListRow
            leading={<IconTile icon="forum" tone="english" />}
            title={t('dialogue.title')}
            detail={t('dialogue.unitDetail')}
            onPress={() => open({ name: 'Dialogue', params: { scenarioId: unit.scenarioId } })}
          />
          <ListRow
            leading={<IconTile icon="emoji-events" tone="warning" />}
            title={t('english.quiz')}
            detail={t(unit.stars > 0 ? 'english.quizAgain' : 'english.quizDetail')}
            trailing={unit.stars > 0 ? <Stars count={unit.stars} /> : undefined}
            onPress={openQuiz}
          />
        </Card>
      </Section>
    </>
  );
}

export function EnglishUnitScreen({ route }: ScreenProps<'EnglishUnit'>) {
  const { t } = useTranslation();
  const query = useOpenedUnit(route.params.lessonId);
  const shown = query.currentData;
  return (
    <Screen
      header={
        <Header
          title={dotted(t('common.subject.english'), shown && unitText(shown))}
          detail={shown && dotted(shown.courseTitle, pagesText(shown))}
        >
          {shown && <SpokenGuide text={t('english.guide')} />}
        </Header>
      }
    >
      <QueryView query={query} skeleton={['hero', 'row', 'row', 'row']}>
        {(unit) => <UnitPlan unit={unit} />}
      </QueryView>
    </Screen>
  );
}
