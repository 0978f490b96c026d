import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pulse } from './motion';

const SHAPES = { hero: 'h-44', card: 'h-28', row: 'h-[72px]', line: 'h-6 w-1/2' };

export type SkeletonShape = keyof typeof SHAPES;

/** Grey blocks in the shape of the coming screen. */
export function Skeleton({ shapes = ['hero', 'row', 'row', 'row'] }: { shapes?: SkeletonShape[] }) {
  const { t } = useTranslation();
  return (
    <Pulse>
      <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
        {shapes.map((shape, index) => (
          <View key={index} className={`rounded-card bg-neutralSoft ${SHAPES[shape]}`} />
        ))}
      </View>
    </Pulse>
  );
}
