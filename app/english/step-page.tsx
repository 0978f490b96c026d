import type { ReactNode } from 'react';
import { ProgressHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { useBackToUnit } from './use-back-to-unit';
import type { SectionRun } from './use-section';

interface StepPageProps {
  run: SectionRun;
  footer: ReactNode;
  children: ReactNode;
}

export function StepPage({ run: { position, total }, ...page }: StepPageProps) {
  const backToUnit = useBackToUnit();
  return (
    <Screen
      {...page}
      header={<ProgressHeader segments={[(position - 1) / total]} tone="english" onClose={backToUnit} />}
    />
  );
}
