import { Portal } from '@gorhom/portal';
import { useEffect, type ReactNode } from 'react';
import {
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { createStyles, layout, RADIUS, SPACE } from '../theme';
import { useAnnouncement } from '../useAnnouncement';
import { useSheetRegistration } from './SheetHost';

interface SheetProps {
  title: string;
  /** Omitted for a sheet that only its own buttons can close. */
  onClose?: () => void;
  /** Stays visible while `children` scroll. */
  footer?: ReactNode;
  children?: ReactNode;
}

function useAndroidBack(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (Platform.OS !== 'android' || !onBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}

/** An overlay, not a Modal: iOS drops a picker or share sheet that opens while a Modal closes. */
export function Sheet({ title, onClose, footer, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isCovered } = useSheetRegistration();
  useAndroidBack(isCovered ? undefined : onClose);
  useAnnouncement(title);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <KeyboardAvoidingView
        behavior="padding"
        aria-hidden={isCovered}
        style={[styles.scrim, { paddingTop: insets.top + SPACE.lg }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[layout.contentWidth, styles.sheet, { paddingBottom: insets.bottom }]}
        >
          <View style={styles.header}>
            <Text
              role="heading"
              variant="heading"
              color="onBoard"
              maxFontSizeMultiplier={1.3}
              style={styles.title}
            >
              {title}
            </Text>
            {onClose && <IconButton icon="close" label="Close" onPress={onClose} />}
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS * 2,
    borderTopRightRadius: RADIUS * 2,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACE.xs,
    borderTopWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.board,
  },
  title: { flex: 1, paddingLeft: SPACE.lg, paddingVertical: SPACE.md },
  footer: { gap: SPACE.sm, padding: SPACE.lg, paddingTop: SPACE.sm },
}));
