import { useTranslation } from 'react-i18next';
import { AnswerEntry } from '@/components/answer/answer-entry';
import { ItemQuestion } from '@/components/answer/item-question';
import { Appear } from '@/components/ui/motion';
import { Text } from '@/components/ui/text';
import { Tinted } from '@/components/ui/tinted';
import { useLanguage } from '@/hooks/use-store';
import { dotted } from '@/lib/dotted';
import type { Rule } from '@/shared/english';
import type { Item } from '@/shared/item';
import { inputFor, showAnswer } from '@/shared/marking';
import { StepPage } from './step-page';
import { TriesButton } from './tries-button';
import { TriesFeedback } from './tries-feedback';
import type { SectionRun } from './use-section';
import { useTries } from './use-tries';

export function ExerciseStep({ run, item, rule }: { run: SectionRun; item: Item; rule?: Rule }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const tries = useTries(item, run);
  // A child who can't read the answer sees it picked or laid out.
  const value = tries.stage === 'shown' ? showAnswer(item.answer, language) : tries.given;
  const input = inputFor(item.answer);
  // A choice's text starts with its letter.
  const ruledOut = input.kind === 'choice' && tries.stage === 'retrying' ? tries.lastTry.charAt(0) : undefined;
  return (
    <StepPage run={run} news={tries.lastTry} footer={<TriesButton tries={tries} onGoOn={run.goOn} />}>
      {rule && (
        <Tinted tone="english" className="rounded-control px-3.5 py-2">
          <Text variant="caption" color="englishInk">
            {rule.name[language]}
          </Text>
          <Text variant="label" color="englishInk">
            {rule.frame}
          </Text>
        </Tinted>
      )}
      <Appear>
        <ItemQuestion
          item={item}
          caption={dotted(t(`english.sections.${run.section}`), `${run.position}/${run.total}`)}
        />
      </Appear>
      <AnswerEntry
        input={input.kind === 'choice' ? { ...input, ruledOut } : input}
        value={ruledOut && value === tries.lastTry ? '' : value}
        onChange={tries.enter}
        onSubmit={tries.check}
      />
      <TriesFeedback item={item} rule={rule} tries={tries} />
    </StepPage>
  );
}
