import { PortalHost, PortalProvider } from '@gorhom/portal';
import {
  createContext,
  use,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';
import { useRequiredContext } from '../requiredContext';
import { layout } from '../theme';

const OpenSheetIdsContext = createContext<readonly string[]>([]);
const SetOpenSheetIdsContext = createContext<Dispatch<SetStateAction<readonly string[]>> | null>(
  null,
);

export function SheetProvider({ children }: { children: ReactNode }) {
  const [openSheetIds, setOpenSheetIds] = useState<readonly string[]>([]);
  return (
    <PortalProvider shouldAddRootHost={false}>
      <SetOpenSheetIdsContext value={setOpenSheetIds}>
        <OpenSheetIdsContext value={openSheetIds}>{children}</OpenSheetIdsContext>
      </SetOpenSheetIdsContext>
    </PortalProvider>
  );
}

/** Draws sheets above `children`, which are hidden from screen readers while one is open. */
export function SheetHost({ children }: { children: ReactNode }) {
  const hasOpenSheet = use(OpenSheetIdsContext).length > 0;
  return (
    <>
      <View aria-hidden={hasOpenSheet} collapsable={false} style={layout.fill}>
        {children}
      </View>
      <PortalHost name="root" />
    </>
  );
}

/** Registers a sheet while the caller is mounted. */
export function useSheetRegistration(): { isCovered: boolean } {
  const id = useId();
  const setOpenSheetIds = useRequiredContext(SetOpenSheetIdsContext);
  useEffect(() => {
    setOpenSheetIds((ids) => [...ids, id]);
    return () => setOpenSheetIds((ids) => ids.filter((other) => other !== id));
  }, [id, setOpenSheetIds]);
  return { isCovered: use(OpenSheetIdsContext).at(-1) !== id };
}
