import { Appear } from '@/components/ui/motion';
import { Callout } from '@/components/ui/tinted';
import type { MoodStrip } from '@/shared/contracts/tutor';

const LOOKS = {
  encourage: { icon: 'wb-sunny', tone: 'warning' },
  challenge: { icon: 'bolt', tone: 'primary' },
  comeback: { icon: 'trending-up', tone: 'success' },
  care: { icon: 'favorite', tone: 'primary' },
} as const;

export function MoodCallout({ mood }: { mood: MoodStrip }) {
  return (
    <Appear key={mood.text}>
      <Callout {...LOOKS[mood.tone]} text={mood.text} />
    </Appear>
  );
}
