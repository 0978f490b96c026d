import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SubjectFilter } from '@/components/subject-filter';
import { Chip } from '@/components/ui/chip';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { dotted } from '@/lib/dotted';
import type { MistakeFilter, MistakePage } from '@/shared/contracts/mistakes';
import type { Subject } from '@/shared/enums';
import { sum } from '@/shared/numbers';
import type { Narrowing } from './use-mistake-book';

interface FiltersProps {
  filter: MistakeFilter;
  points: MistakePage['points'];
  onChange: (change: Narrowing) => void;
  onSubject: (subject: Subject) => void;
}

export function Filters({ filter, points, onChange, onSubject }: FiltersProps) {
  const { t } = useTranslation();
  const all = { id: undefined, name: t('mistakes.all'), count: sum(points.map(({ count }) => count)) };
  return (
    <View className="gap-1">
      <SubjectFilter value={filter.subject} onChange={onSubject} />
      <View role="tablist" aria-label={t('mistakes.shelves')} className="flex-row border-b border-border">
        {(['open', 'mastered'] as const).map((shelf) => (
          <Tappable
            key={shelf}
            role="tab"
            aria-selected={shelf === filter.shelf}
            onPress={() => onChange({ shelf, knowledgePointId: undefined })}
            className="flex-1 items-center justify-center"
          >
            <Text variant="label" color={shelf === filter.shelf ? 'primaryInk' : 'muted'}>
              {t(`mistakes.shelf.${shelf}`)}
            </Text>
            {shelf === filter.shelf && <View className="absolute -bottom-0.5 h-1 w-16 rounded-full bg-primary" />}
          </Tappable>
        ))}
      </View>
      {points.length > 0 && (
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label={t('mistakes.points')}
          showsHorizontalScrollIndicator={false}
          className="-mx-4 mt-1"
          contentContainerClassName="gap-2 px-4"
        >
          {[all, ...points].map(({ id, name, count }) => (
            <Chip
              key={id ?? 'all'}
              label={dotted(name ?? t('mistakes.otherPoint'), String(count))}
              selected={id === filter.knowledgePointId}
              onPress={() => onChange({ knowledgePointId: id })}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}
