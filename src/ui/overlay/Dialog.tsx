import { createContext, useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../Button';
import { useRequiredContext } from '../requiredContext';
import { Text } from '../Text';
import { layout } from '../theme';
import { Sheet } from './Sheet';

export interface DialogOptions {
  title: string;
  paragraphs: readonly string[];
  /** Omitted for a dialog that only informs. */
  confirmLabel?: string;
  isDestructive?: boolean;
}

/** Resolves to whether the user confirmed. */
type ShowDialog = (options: DialogOptions) => Promise<boolean>;

interface DialogRequest extends DialogOptions {
  resolve: (isConfirmed: boolean) => void;
}

const ShowDialogContext = createContext<ShowDialog | null>(null);

export function useShowDialog(): ShowDialog {
  return useRequiredContext(ShowDialogContext);
}

function Dialog({ title, paragraphs, confirmLabel, isDestructive, resolve }: DialogRequest) {
  const dismissDialog = () => resolve(false);
  const buttons = (
    <>
      {confirmLabel !== undefined && (
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => resolve(true)}
        />
      )}
      <Button label={confirmLabel === undefined ? 'OK' : 'Cancel'} onPress={dismissDialog} />
    </>
  );
  return (
    <Sheet title={title} onClose={dismissDialog} footer={buttons}>
      <View style={layout.padded}>
        {paragraphs.map((paragraph, index) => (
          <Text key={index}>{paragraph}</Text>
        ))}
      </View>
    </Sheet>
  );
}

export function DialogProvider({ children }: { children: ReactNode }) {
  const [queue, setQueue] = useState<readonly DialogRequest[]>([]);
  const showDialog = useCallback<ShowDialog>(async (options) => {
    const isConfirmed = await new Promise<boolean>((resolve) => {
      setQueue((requests) => [...requests, { ...options, resolve }]);
    });
    setQueue((requests) => requests.slice(1));
    return isConfirmed;
  }, []);
  return (
    <ShowDialogContext value={showDialog}>
      {children}
      {queue[0] && <Dialog {...queue[0]} />}
    </ShowDialogContext>
  );
}
