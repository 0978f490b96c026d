import { useTranslation } from 'react-i18next';
import { PrivacyLink } from '@/components/privacy-link';
import { Card } from '@/components/ui/card';
import { Checkbox } from '@/components/ui/checkbox';
import { QueryView } from '@/components/ui/query-view';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { FieldError } from '@/components/ui/text-field';
import { useSignInOptionsQuery } from '@/lib/api/auth';

interface GuardianConsentProps {
  isGiven: boolean;
  showsError: boolean;
  onChange: (isGiven: boolean) => void;
}

export function GuardianConsent({ isGiven, showsError, onChange }: GuardianConsentProps) {
  const { t } = useTranslation();
  return (
    <Section title={t('children.consentTitle')}>
      <QueryView query={useSignInOptionsQuery()} skeleton={['card']}>
        {({ providers: { model, speech } }) => (
          <Card className="gap-1">
            <Text variant="caption" color="muted">
              {t('children.consentDetail', { model })}
            </Text>
            {speech ? (
              <Text variant="caption" color="muted">
                {t('children.consentSpeech', { speech })}
              </Text>
            ) : null}
            <PrivacyLink />
            <Checkbox label={t('children.consent')} checked={isGiven} onChange={onChange} />
            <FieldError text={showsError && !isGiven ? t('children.consentMissing') : undefined} />
          </Card>
        )}
      </QueryView>
    </Section>
  );
}
