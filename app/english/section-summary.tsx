import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TeacherBadge } from '@/components/teacher/teacher';
import { Button } from '@/components/ui/button';
import { HeroCard } from '@/components/ui/card';
import { Confetti } from '@/components/ui/confetti';
import { ProgressHeader } from '@/components/ui/header';
import { Icon } from '@/components/ui/icon';
import { Spring } from '@/components/ui/motion';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Stars } from '@/components/ui/stars';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useCheer } from '@/hooks/use-cheer';
import { useOnceFor } from '@/hooks/use-once-for';
import { useOpen } from '@/hooks/use-open';
import { usePlayClip, useReadToYoungChild, useSpeak } from '@/hooks/use-voice';
import { placeIn } from '@/lib/unit-progress';
import type { EnglishUnit } from '@/shared/contracts/english';
import { stepsOf, UNIT_SECTIONS, type UnitSection, type UnitStep } from '@/shared/english';
import { quizResult } from '@/shared/quiz';
import { SECTION_ICONS } from './looks';
import { useBackToUnit } from './use-back-to-unit';

/** A pattern's sentence has no clip, and stands first in its explanation. */
function Replay({ step }: { step: UnitStep }) {
  const play = usePlayClip();
  const speak = useSpeak();
  const { heard } = step.kind === 'card' ? step.word : step.item;
  const text = step.kind === 'card' ? step.word.text : (heard ?? step.item.explanation.en.replace(/\n.*/, ''));
  return (
    <Tappable
      onPress={() => (heard ? play(heard) : speak(text, { language: 'en' }))}
      className="max-w-full flex-row items-center gap-1.5 rounded-control bg-englishSoft px-3 py-2"
    >
      <Icon name="volume-up" size="small" color="englishInk" />
      <Text variant="label" color="englishInk" className="shrink">
        {text}
      </Text>
    </Tappable>
  );
}

export function SectionSummary({ unit, section }: { unit: EnglishUnit; section: UnitSection }) {
  const { t } = useTranslation();
  const open = useOpen();
  const backToUnit = useBackToUnit();
  const cheer = useCheer();
  const readOut = useReadToYoungChild();
  const { round, unaided, total } = placeIn(unit, section);
  const next = UNIT_SECTIONS.find((other) => other !== section && placeIn(unit, other).waiting.length > 0);
  const heading = t('english.sectionDone', { section: t(`english.sections.${section}`) });
  const tally = section === 'cards' || section === 'speaking' ? section : 'exercises';

  useOnceFor(section, () => {
    void cheer('finished');
    readOut(`${heading}\n${t('common.nextGuide')}`);
  });

  return (
    <>
      <Screen
        header={<ProgressHeader segments={[1]} tone="english" onClose={backToUnit} />}
        footer={
          next ? (
            <Button
              variant="english"
              icon={SECTION_ICONS[next]}
              label={t('english.next', { section: t(`english.sections.${next}`) })}
              onPress={() => open({ name: 'EnglishSection', params: { lessonId: unit.id, section: next } }, 'instead')}
            />
          ) : (
            <Button variant="english" icon="arrow-forward" label={t('common.continue')} onPress={backToUnit} />
          )
        }
      >
        <HeroCard subject="english" className="items-center gap-1 py-5">
          <TeacherBadge size="large" expression="pleased" />
          <Spring>
            <Stars count={quizResult(unaided, total).stars} size="huge" />
          </Spring>
          <Text variant="heading" color="onFill" role="heading" className="text-center">
            {heading}
          </Text>
          <Text color="onFill" className="text-center">
            {t(`english.tallies.${tally}`, { unaided, total })}
          </Text>
        </HeroCard>
        <Section title={t('english.hearAgain')}>
          <View className="flex-row flex-wrap gap-2">
            {stepsOf(unit.material, section, round).map((step) => (
              <Replay key={step.id} step={step} />
            ))}
          </View>
        </Section>
      </Screen>
      <Confetti />
    </>
  );
}
