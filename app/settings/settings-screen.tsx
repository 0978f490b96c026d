import { useTranslation } from 'react-i18next';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { AboutSection } from './about-section';
import { AccountSection } from './account-section';
import { DataSection } from './data-section';
import { FamilySection } from './family-section';
import { LimitsSection } from './limits-section';
import { LookAndSound } from './look-and-sound';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('settings.title')} />}>
      <FamilySection />
      <LimitsSection />
      <LookAndSound />
      <AccountSection />
      <DataSection />
      <AboutSection />
    </Screen>
  );
}
