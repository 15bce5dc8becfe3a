import { memo, useEffect } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { UnreachableError } from './api/errors';
import { Button } from './components/design-system/Button';
import { EmptyState } from './components/design-system/EmptyState';
import { ErrorBoundary } from './components/design-system/ErrorBoundary';
import { InputRoot } from './components/design-system/input-views';
import {
  LateCode,
  lazyComponent,
  preloadComponents,
} from './components/design-system/lazy-component';
import { useValueAfterPaint } from './components/design-system/useValueAfterPaint';
import { startCrashReports } from './device/system/crash-reports';
import { logAs } from './device/system/log';
import { AppNavigator } from './navigation/AppNavigator';
import { returnHome } from './navigation/return-home';
import { useReplicaState } from './state/lookbook/replica-state';
import { isLoading, isOffline } from './state/lookbook/sync-status';
import { restoreAccount, signInAfresh, useAccount } from './state/session/account';
import { showErrorToast } from './state/session/toasts';
import { keepRevoking } from './state/session/tokens';
import { colors } from './theme';
import { t } from './translations';

/** Leaves the first screen time to draw its photos before other code competes with it. */
const PRELOAD_AFTER_MS = 2000;

const LATE_CODE = { announce: () => showErrorToast(new UnreachableError()), isOffline };

const ToastHost = lazyComponent(
  async () => (await import('./components/account/ToastHost')).ToastHost,
  {
    quiet: true,
  },
);

export function App() {
  const hasPainted = useValueAfterPaint(useAccount(state => state.status !== 'loading'));
  useEffect(() => {
    startCrashReports();
    void restoreAccount();
  }, []);
  const isFirstSync = useReplicaState(isLoading);
  useEffect(() => {
    if (isFirstSync) return;
    const timer = setTimeout(preloadComponents, PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [isFirstSync]);
  useEffect(keepRevoking, []);

  return (
    <InputRoot style={styles.app}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="dark-content" />
        <ErrorBoundary onError={logAs('render')} fallback={reset => <Crashed reset={reset} />}>
          <LateCode value={LATE_CODE}>
            <Account />
          </LateCode>
        </ErrorBoundary>
        {hasPainted && <ToastHost />}
      </SafeAreaProvider>
    </InputRoot>
  );
}

const Account = memo(function Account() {
  const { status, user } = useAccount();
  switch (status) {
    case 'loading':
      return null;
    case 'signedOut':
      return <AppNavigator key="signed-out" user={null} />;
    case 'signedIn':
      return <AppNavigator key={user?.id} user={user} />;
    case 'openElsewhere':
      return (
        <EmptyState
          testID="open-elsewhere"
          title={t('app.elsewhereTitle')}
          message={t('app.elsewhereMessage')}
        />
      );
    case 'storageFailed':
      return (
        <EmptyState
          testID="storage-failed"
          title={t('app.storageTitle')}
          message={t('app.storageMessage')}
          action={{ testID: 'storage-retry', label: t('common.retry'), onPress: restoreAccount }}
        >
          <Button
            testID="storage-sign-in"
            label={t('welcome.signInAgain')}
            variant="text"
            onPress={() => void signInAfresh()}
          />
        </EmptyState>
      );
  }
});

function Crashed({ reset }: { reset: () => void }) {
  return (
    <EmptyState
      testID="crashed"
      title={t('app.crashTitle')}
      message={t('app.crashMessage')}
      action={{
        testID: 'crashed-restart',
        label: t('app.crashAction'),
        onPress: () => returnHome(reset),
      }}
    />
  );
}

const styles = StyleSheet.create({ app: { flex: 1, backgroundColor: colors.page } });
