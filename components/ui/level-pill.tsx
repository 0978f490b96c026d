import { useTranslation } from 'react-i18next';
import { LEVEL_TONES } from '@/constants/theme';
import type { MasteryLevel } from '@/shared/enums';
import { Pill } from './tinted';

export function LevelPill({ level }: { level: MasteryLevel }) {
  const { t } = useTranslation();
  return <Pill tone={LEVEL_TONES[level]} label={t(`common.level.${level}`)} />;
}
