import { useNavigation } from '@react-navigation/native';
import type { FallbackProps } from 'react-error-boundary';
import { IncompatibleDatabaseError } from '../../db/errors';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/Screen';

export function LoadingScreen({ title, isTab }: { title: string; isTab?: boolean }) {
  return (
    <Screen title={title} isTab={isTab}>
      <LoadingState />
    </Screen>
  );
}

export function DeletedScreen({ title }: { title: string }) {
  return (
    <Screen title={title}>
      <EmptyState
        icon="delete"
        title="No longer here"
        message={`This ${title.toLowerCase()} has been removed.`}
      />
    </Screen>
  );
}

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="warning"
      title="Something went wrong"
      message="This screen could not be shown. Your saved games are safe."
    >
      <Button label="Try again" variant="primary" onPress={resetErrorBoundary} />
      {navigation.canGoBack() && <Button label="Go back" onPress={() => navigation.goBack()} />}
    </EmptyState>
  );
}

export function DatabaseErrorScreen({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const advice =
    error instanceof IncompatibleDatabaseError
      ? 'They were saved by a newer version of the app, or the file is damaged. Update the app and try again.'
      : 'Check that the phone has free space, restart it, and try again.';
  return (
    <EmptyState
      icon="warning"
      title="Your games could not be opened"
      message={`${advice} Nothing has been changed or deleted.`}
    >
      <Button label="Try again" variant="primary" onPress={onRetry} />
    </EmptyState>
  );
}
