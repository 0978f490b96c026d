import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Header } from '@/components/ui/header';
import { ProgressBar } from '@/components/ui/progress';
import { Screen } from '@/components/ui/screen';
import { SpokenGuide } from '@/components/ui/spoken-guide';
import { Text } from '@/components/ui/text';
import { Callout, ErrorCallout } from '@/components/ui/tinted';
import { UnsavedGuard } from '@/components/ui/unsaved-guard';
import { useIsOnline } from '@/hooks/use-store';
import { isOffline } from '@/lib/api/errors';
import { ChosenPages } from './chosen-pages';
import { EarlierPapers } from './earlier-papers';
import { Invitation } from './invitation';
import { RefusalNotice } from './refusal-notice';
import { Samples } from './samples';
import { Tips } from './tips';
import { usePaperCheck, type PaperCheck } from './use-paper-check';

/** The footer does not scroll, so larger text would cover the pages. */
const MAX_FOOTER_FONT_SCALE = 1.3;

function SendFooter({ isPreparing, isSending, sentShare, send }: PaperCheck) {
  const { t } = useTranslation();
  if (isSending) {
    return (
      <Card className="gap-2">
        <Text variant="label">{t('papers.uploading', { percent: Math.round(sentShare * 100) })}</Text>
        <ProgressBar segments={[sentShare]} label={t('common.progress')} />
      </Card>
    );
  }
  return (
    <>
      <Text variant="caption" color="muted" className="text-center" maxFontSizeMultiplier={MAX_FOOTER_FONT_SCALE}>
        {t('papers.consent')}
      </Text>
      <Button icon="auto-awesome" label={t('papers.check')} disabled={isPreparing} onPress={send} />
    </>
  );
}

export function PaperCheckScreen() {
  const { t } = useTranslation();
  const check = usePaperCheck();
  const isOnline = useIsOnline();
  const hasPages = check.pages.length > 0 || check.isPreparing;
  return (
    <Screen
      header={
        <Header title={t('papers.title')}>
          <SpokenGuide text={t('papers.guide')} />
        </Header>
      }
      footer={hasPages && <SendFooter {...check} />}
      pageKey={`${hasPages} ${check.refusal} ${Boolean(check.error)}`}
    >
      {!isOnline && <Callout tone="warning" icon="wifi-off" text={t('common.needsInternet')} />}
      {!isOffline(check.error) && <ErrorCallout error={check.error} />}
      {check.refusal && <RefusalNotice refusal={check.refusal} />}
      {hasPages ? (
        <>
          <ChosenPages {...check} />
          <UnsavedGuard />
        </>
      ) : (
        <>
          <Invitation {...check} />
          <Tips />
          <Samples {...check} />
          <EarlierPapers />
        </>
      )}
    </Screen>
  );
}
