import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import { ErrorCallout } from '@/components/ui/tinted';
import { useAttempt } from '@/hooks/use-attempt';
import { useAppDispatch } from '@/hooks/use-store';
import { paperReceived, useRetryPaperMutation } from '@/lib/api/papers';
import { childChosen } from '@/lib/store/session';
import type { Paper } from '@/shared/contracts/papers';
import type { PaperError } from '@/shared/enums';
import { DeletePaper } from './delete-paper';

const ICONS = { unreadable: 'blur-on', unanswered: 'edit', timeout: 'timer', unavailable: 'cloud-off' } as const;

export function Failed({ paper, errorCode }: { paper: Paper; errorCode: PaperError }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [retryPaper] = useRetryPaperMutation();
  const { attempt, isBusy, error } = useAttempt();
  const retry = () => attempt(async () => dispatch(paperReceived(await retryPaper(paper.id).unwrap())));

  function takeNewPhoto() {
    dispatch(childChosen(paper.childId));
    navigation.dispatch(StackActions.popTo('PaperCheck'));
  }

  return (
    <>
      <Notice
        icon={ICONS[errorCode]}
        title={t(`papers.failed.${errorCode}.title`)}
        text={t(`papers.failed.${errorCode}.text`)}
        action={
          errorCode === 'timeout' || errorCode === 'unavailable'
            ? { icon: 'refresh', label: t('common.tryAgain'), busy: isBusy, onPress: retry }
            : { icon: 'photo-camera', label: t('papers.newPhoto'), onPress: takeNewPhoto }
        }
      />
      <ErrorCallout error={error} />
      <DeletePaper paper={paper} />
    </>
  );
}
