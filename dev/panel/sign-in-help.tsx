import { View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { DEMO_SIGN_IN } from '@/dev/demo-sign-in';
import { useOnceFor } from '@/hooks/use-once-for';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useProvePasswordMutation } from '@/lib/api/auth';
import { errorText } from '@/lib/api/errors';
import type { RootState } from '@/lib/store';
import { signedOut } from '@/lib/store/session';
import { signIn } from '@/lib/store/sign-in';
import { showToast } from '@/lib/toast';
import { devApi } from './dev-api';

const lastCodeRequest = ({ api }: RootState) =>
  Object.values(api.mutations).find((request) => request?.endpointName === 'sendCode')?.fulfilledTimeStamp;

export function SignInHelp({ onSignedIn }: { onSignedIn: () => void }) {
  const dispatch = useAppDispatch();
  const [provePassword] = useProvePasswordMutation();
  const [fetchLastMessage, { data: message }] = devApi.useLastMessageMutation();
  const requestedAt = useAppSelector(lastCodeRequest);
  const isSignedIn = useAppSelector((state) => state.session.accountId !== null);
  useOnceFor(requestedAt, () => (requestedAt ?? isSignedIn) && fetchLastMessage());

  async function signInAsDemo() {
    const { data: proven, error } = await provePassword(DEMO_SIGN_IN);
    if (!proven) return showToast(errorText(error));
    dispatch(signedOut());
    await dispatch(signIn(proven));
    onSignedIn();
  }

  return (
    <View className="flex-row items-center gap-3">
      <Chip icon="science" label="Dev: demo family" onPress={signInAsDemo} />
      {message && (
        <Text variant="tag" selectable>
          Code {/\d{4,}/.exec(message.text)?.[0]}
        </Text>
      )}
    </View>
  );
}
