import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TeacherSays } from '@/components/teacher/teacher-says';
import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { ErrorCallout } from '@/components/ui/tinted';
import { UnsavedGuard } from '@/components/ui/unsaved-guard';
import { hasValidNickname } from './child-draft';
import { ChildFields } from './child-fields';
import { GuardianConsent } from './guardian-consent';
import { useChildSetup } from './use-child-setup';

/** There is nothing to go back to, but the account must still be within reach. */
function FirstChildHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center py-2 pl-4 pr-2">
      <Text variant="title" role="heading" className="flex-1">
        {t('children.setupTitle')}
      </Text>
      <IconButton
        icon="manage-accounts"
        label={t('children.parentArea')}
        onPress={() => navigation.navigate('Parent')}
      />
    </View>
  );
}

export function ChildSetup({ isFirst }: { isFirst: boolean }) {
  const { t } = useTranslation();
  const { editions, draft, setDraft, hasConsent, setHasConsent, showsErrors, page, save, isBusy, error } =
    useChildSetup();
  const isNamed = hasValidNickname(draft);
  return (
    <Screen
      scrollRef={page}
      header={isFirst ? <FirstChildHeader /> : <Header title={t('children.setupTitle')} />}
      footer={
        editions.currentData && (
          <>
            <ErrorCallout error={error} />
            <Button label={t('children.saveAndStart')} busy={isBusy} onPress={save} />
          </>
        )
      }
    >
      <QueryView query={editions} skeleton={['row', 'row', 'hero', 'row']}>
        {(books) => (
          <>
            <TeacherSays
              expression={isNamed ? 'pleased' : 'listening'}
              text={isNamed ? t('children.greet', { nickname: draft.nickname.trim() }) : t('children.askName')}
            />
            <ChildFields draft={draft} editions={books} showsErrors={showsErrors} onChange={setDraft} />
            <GuardianConsent isGiven={hasConsent} showsError={showsErrors} onChange={setHasConsent} />
          </>
        )}
      </QueryView>
      {isNamed && !isFirst && !isBusy && <UnsavedGuard />}
    </Screen>
  );
}

export const AddChildScreen = () => <ChildSetup isFirst={false} />;
