import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ParentGate } from '@/components/parent-gate';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { parentGateMoved } from '@/lib/store/session';

export function ParentScope({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  if (useAppSelector((state) => state.session.parentGateOpen)) return children;
  return (
    <Screen header={<Header title={t('children.gateTitle')} />}>
      <ParentGate onPassed={() => dispatch(parentGateMoved({ open: true }))} />
    </Screen>
  );
}
