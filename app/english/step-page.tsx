import { useEffect, useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { ProgressHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { useBackToUnit } from './use-back-to-unit';
import type { SectionRun } from './use-section';

interface StepPageProps {
  run: SectionRun;
  /** The latest feedback. It stands at the page's end, which on a small phone must be brought into sight. */
  news?: unknown;
  footer: ReactNode;
  children: ReactNode;
}

export function StepPage({ run: { position, total }, news, ...page }: StepPageProps) {
  const backToUnit = useBackToUnit();
  const scroll = useRef<ScrollView>(null);
  useEffect(() => {
    if (news) requestAnimationFrame(() => scroll.current?.scrollToEnd({ animated: false }));
  }, [news]);
  return (
    <Screen
      {...page}
      scrollRef={scroll}
      header={<ProgressHeader segments={[(position - 1) / total]} tone="english" onClose={backToUnit} />}
    />
  );
}
