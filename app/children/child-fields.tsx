import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AnimalAvatar } from '@/components/ui/animal-avatar';
import { OptionGroup } from '@/components/ui/option-tile';
import { Section } from '@/components/ui/section';
import { Tappable } from '@/components/ui/tappable';
import { FieldError, TextField } from '@/components/ui/text-field';
import { useScreenSize } from '@/hooks/use-screen-size';
import { gradeText } from '@/lib/school-year';
import type { EditionSummary } from '@/shared/contracts/courses';
import { AVATARS, GRADES, SUBJECTS, TERMS, type Subject } from '@/shared/enums';
import { LIMITS } from '@/shared/limits';
import { booksFor, hasValidNickname, type ChildDraft } from './child-draft';

const AGE_BEFORE_SCHOOL = 5;

interface FieldsProps {
  draft: ChildDraft;
  editions: EditionSummary[];
  onChange: (draft: ChildDraft) => void;
}

function AvatarField({ draft, onChange }: FieldsProps) {
  const { t } = useTranslation();
  const { isNarrow } = useScreenSize();
  return (
    <Section title={t('children.avatar')}>
      <View role="radiogroup" aria-label={t('children.avatar')} className="flex-row flex-wrap">
        {AVATARS.map((avatar) => (
          <Tappable
            key={avatar}
            role="radio"
            aria-label={t(`children.avatars.${avatar}`)}
            aria-checked={avatar === draft.avatar}
            onPress={() => onChange({ ...draft, avatar })}
            className={clsx('items-center', isNarrow ? 'grow basis-[30%]' : 'flex-1')}
          >
            <View
              className={clsx(
                'rounded-full border-[3px] p-0.5',
                avatar === draft.avatar ? 'border-primary' : 'border-transparent',
              )}
            >
              <AnimalAvatar avatar={avatar} />
            </View>
          </Tappable>
        ))}
      </View>
    </Section>
  );
}

function BookField({ subject, draft, editions, onChange }: FieldsProps & { subject: Subject }) {
  const { t } = useTranslation();
  const { offered, chosen } = booksFor(draft, subject, editions);
  if (!chosen) return null;
  return (
    <OptionGroup
      label={t(`children.book.${subject}`)}
      options={offered.map(({ publisher, name, revision }) => ({
        value: publisher,
        label: name,
        detail: revision ? t('children.revised', { year: revision }) : t('children.earlierEdition'),
      }))}
      value={chosen.publisher}
      onChange={(publisher) => onChange({ ...draft, publishers: { ...draft.publishers, [subject]: publisher } })}
    />
  );
}

export function ChildFields({ showsErrors, ...fields }: FieldsProps & { showsErrors: boolean }) {
  const { t } = useTranslation();
  const { draft, onChange } = fields;
  return (
    <>
      <TextField
        label={t('children.nickname')}
        placeholder={t('children.nicknameHint')}
        value={draft.nickname}
        onChangeText={(nickname) => onChange({ ...draft, nickname })}
        error={
          (showsErrors || draft.nickname.trim()) && !hasValidNickname(draft)
            ? t('children.nicknameRule', { length: LIMITS.nicknameLength })
            : undefined
        }
        autoComplete="off"
      />
      <AvatarField {...fields} />
      <OptionGroup
        label={t('children.grade')}
        options={GRADES.map((grade) => ({
          value: grade,
          label: gradeText(grade),
          detail: t('children.age', { from: AGE_BEFORE_SCHOOL + grade, to: AGE_BEFORE_SCHOOL + grade + 1 }),
        }))}
        value={draft.grade}
        onChange={(grade) => onChange({ ...draft, grade })}
      />
      <FieldError text={showsErrors && !draft.grade ? t('children.gradeMissing') : undefined} />
      <OptionGroup
        label={t('children.term')}
        options={TERMS.map((term) => ({
          value: term,
          label: t(`common.term.${term}`),
          detail: t(`children.termMonths.${term}`),
        }))}
        value={draft.term}
        onChange={(term) => onChange({ ...draft, term })}
      />
      {SUBJECTS.map((subject) => (
        <BookField key={subject} subject={subject} {...fields} />
      ))}
    </>
  );
}
