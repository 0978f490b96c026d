import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SubscriptionRow } from '@/components/subscription-row';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { IconTile } from '@/components/ui/tinted';
import { useAccountQuery } from '@/lib/api/auth';
import { PasswordSheet } from './password-sheet';
import { SignOutSheet } from './sign-out-sheet';

export function AccountSection() {
  const { t } = useTranslation();
  const { data: account } = useAccountQuery();
  const [sheet, setSheet] = useState<'password' | 'signOut'>();
  const close = () => setSheet(undefined);
  const passwordTitle = t(account?.hasPassword ? 'settings.password.change' : 'settings.password.set');
  return (
    <Section title={t('settings.account')}>
      <Card className="gap-3">
        <SubscriptionRow />
        <ListRow
          leading={<IconTile icon="key" tone="primary" />}
          title={passwordTitle}
          onPress={() => setSheet('password')}
        />
        <ListRow
          leading={<IconTile icon="logout" tone="neutral" />}
          title={t('settings.signOut.title')}
          detail={account?.identifier}
          onPress={() => setSheet('signOut')}
        />
      </Card>
      {sheet === 'password' && <PasswordSheet title={passwordTitle} onClose={close} />}
      {sheet === 'signOut' && <SignOutSheet onClose={close} />}
    </Section>
  );
}
