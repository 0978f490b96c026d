import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Picture } from '@/components/answer/picture';
import { Button } from '@/components/ui/button';
import { HeroCard } from '@/components/ui/card';
import { Stars } from '@/components/ui/stars';
import { Text } from '@/components/ui/text';
import type { Place } from '@/lib/unit-progress';
import type { EnglishUnit } from '@/shared/contracts/english';

const MOST_PICTURES = 5;

interface UnitHeroProps {
  unit: EnglishUnit;
  /** With no section left, the quiz is next. */
  next: Place | undefined;
  onGo: () => void;
}

export function UnitHero({ unit: { title, material, stars }, next, onGo }: UnitHeroProps) {
  const { t } = useTranslation();
  const pictures = [...new Set(material.words.flatMap(({ picture }) => picture ?? []))].slice(0, MOST_PICTURES);
  const label = next
    ? t(next.done > 0 ? 'english.resume' : 'english.start', { section: t(`english.sections.${next.section}`) })
    : t(stars > 0 ? 'english.retakeQuiz' : 'lesson.summary.startQuiz');
  return (
    <HeroCard subject="english" className="gap-3">
      <Text variant="heading" color="onFill" role="heading" aria-level={2}>
        {title}
      </Text>
      {stars > 0 && <Stars count={stars} size="huge" />}
      {stars === 0 && pictures.length > 0 && (
        <View className="flex-row gap-2">
          {pictures.map((name) => (
            <Picture key={name} name={name} size="tiny" />
          ))}
        </View>
      )}
      <Button variant="onEnglish" icon="play-arrow" label={label} onPress={onGo} />
    </HeroCard>
  );
}
