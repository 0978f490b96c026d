import { useNavigation } from '@react-navigation/native';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';

function CrashNotice({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <Notice
        icon="priority-high"
        title={t('common.crashed')}
        text={t('common.crashedDetail')}
        action={{ label: t('common.tryAgain'), onPress: onRetry }}
      >
        <Button
          variant="quiet"
          label={t('common.goHome')}
          onPress={() => navigation.reset({ routes: [{ name: 'Home' }] })}
        />
      </Notice>
    </Screen>
  );
}

/** Keeps a fault in one screen from blanking the app. */
export class CrashBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError = () => ({ hasCrashed: true });

  render() {
    return this.state.hasCrashed ? (
      <CrashNotice onRetry={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}
