import type { IconName } from '@/components/ui/icon';
import type { UnitSection } from '@/shared/english';

export const SECTION_ICONS: Record<UnitSection, IconName> = {
  cards: 'style',
  spelling: 'spellcheck',
  patterns: 'extension',
  listening: 'headphones',
  speaking: 'mic',
};
