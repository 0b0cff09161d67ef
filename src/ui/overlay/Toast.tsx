import { createContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRequiredContext } from '../requiredContext';
import { Text } from '../Text';
import { createStyles, HEADER_HEIGHT, layout, RADIUS, SPACE } from '../theme';

const TOAST_DURATION_MS = 3000;
const ERROR_DURATION_MS = 8000;

interface ToastMessage {
  text: string;
  isError?: boolean;
  /** Replaces `text` for screen readers. */
  announcement?: string;
}

type ShowToast = (message: ToastMessage) => void;

export function useToastState(): [ToastMessage | undefined, ShowToast] {
  const [message, setMessage] = useState<ToastMessage>();
  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message.announcement ?? message.text);
    const duration = message.isError ? ERROR_DURATION_MS : TOAST_DURATION_MS;
    const timer = setTimeout(() => setMessage(undefined), duration);
    return () => clearTimeout(timer);
  }, [message]);
  return [message, setMessage];
}

/** Overlays its parent, `top` dp from the top edge. */
export function Toast({ message, top }: { message: ToastMessage | undefined; top: number }) {
  const styles = useStyles();
  return (
    <View role="status" testID="toast" style={[styles.container, { top }]}>
      {message && (
        <View style={[styles.toast, message.isError && styles.error]}>
          <Text
            variant="strong"
            color={message.isError ? 'onDanger' : 'onPlate'}
            style={layout.centerText}
          >
            {message.text}
          </Text>
        </View>
      )}
    </View>
  );
}

const ShowToastContext = createContext<ShowToast | null>(null);

export function useShowToast(): ShowToast {
  return useRequiredContext(ShowToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [message, showToast] = useToastState();
  const insets = useSafeAreaInsets();
  return (
    <ShowToastContext value={showToast}>
      {children}
      {message && <Toast message={message} top={insets.top + HEADER_HEIGHT + SPACE.xs} />}
    </ShowToastContext>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    position: 'absolute',
    left: SPACE.sm,
    right: SPACE.sm,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.plate,
  },
  error: { backgroundColor: colors.dangerFill },
}));
