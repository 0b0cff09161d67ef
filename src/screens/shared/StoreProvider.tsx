import { useEffect, useState, type ReactNode } from 'react';
import { openStore, type Store } from '../../db/store';
import { LoadingState } from '../../ui/LoadingState';
import { StoreContext, useServices } from './appContext';
import { DatabaseErrorScreen } from './FallbackScreens';

export function StoreProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [outcome, setOutcome] = useState<{ store: Store } | { error: unknown }>();
  useEffect(() => {
    if (outcome) return;
    openStore(services).then(
      (store) => setOutcome({ store }),
      (error: unknown) => setOutcome({ error }),
    );
  }, [services, outcome]);

  if (!outcome) return <LoadingState />;
  if ('error' in outcome) {
    return <DatabaseErrorScreen error={outcome.error} onRetry={() => setOutcome(undefined)} />;
  }
  return <StoreContext value={outcome.store}>{children}</StoreContext>;
}
