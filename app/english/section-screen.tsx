import type { ScreenProps } from '@/app/navigation/routes';
import { ProgressHeader } from '@/components/ui/header';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import type { EnglishUnit } from '@/shared/contracts/english';
import { UNIT_SECTIONS, type UnitSection } from '@/shared/english';
import { CardStep } from './card-step';
import { ExerciseStep } from './exercise-step';
import { LineStep } from './line-step';
import { SectionSummary } from './section-summary';
import { useSection } from './use-section';
import { useUnit } from './use-unit';

function Steps({ unit, section }: { unit: EnglishUnit; section: UnitSection }) {
  const run = useSection(unit, section);
  const { step, showing } = run;
  switch (step?.kind) {
    case 'card':
      return <CardStep key={showing} run={run} word={step.word} example={step.example} />;
    case 'exercise':
      return <ExerciseStep key={showing} run={run} item={step.item} rule={step.rule} />;
    case 'line':
      return <LineStep key={showing} run={run} item={step.item} />;
    case undefined:
      return <SectionSummary unit={unit} section={section} />;
  }
}

export function EnglishSectionScreen({ route: { params } }: ScreenProps<'EnglishSection'>) {
  const query = useUnit(params.lessonId);
  const section = UNIT_SECTIONS.find((name) => name === params.section) ?? 'cards';
  if (query.currentData) return <Steps key={section} unit={query.currentData} section={section} />;
  return (
    <Screen header={<ProgressHeader segments={[0]} />}>
      <QueryView query={query} skeleton={['line', 'hero', 'row']}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
