import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { OptionGroup } from '@/components/ui/option-tile';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { ErrorCallout, IconTile } from '@/components/ui/tinted';
import { LANGUAGE_NAMES, LANGUAGES } from '@/shared/language';
import { usePreferences } from './use-preferences';

const THEMES = ['system', 'light', 'dark'] as const;
const SOUNDS = [
  { name: 'voice', icon: 'record-voice-over' },
  { name: 'sound', icon: 'music-note' },
] as const;

export function LookAndSound() {
  const { t } = useTranslation();
  const { preferences, change, changeLanguage, languageError } = usePreferences();
  return (
    <>
      <OptionGroup
        label={t('settings.language')}
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={preferences.language}
        onChange={changeLanguage}
      />
      <ErrorCallout error={languageError} />
      <OptionGroup
        label={t('settings.theme.title')}
        options={THEMES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
        value={preferences.theme}
        onChange={(theme) => change({ theme })}
      />
      <Section title={t('settings.sounds')}>
        <Card className="gap-3">
          {SOUNDS.map(({ name, icon }) => (
            <SwitchRow
              key={name}
              leading={<IconTile icon={icon} tone="english" />}
              title={t(`settings.${name}.title`)}
              detail={t(`settings.${name}.detail`)}
              isOn={preferences[name]}
              onChange={(isOn) => change({ [name]: isOn })}
            />
          ))}
        </Card>
      </Section>
    </>
  );
}
