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
import { useRepeatTapControls } from './RepeatTapBlocker';
import { useSheetRegistration } from './SheetHost';

interface SheetProps {
  title: string;
  /** Omitted for a sheet that only its own buttons can close. */
  onClose?: () => void;
  /** Stays visible while `children` scroll. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** Back never reaches the screen behind a sheet, even one that cannot be closed. */
function useAndroidBack(isEnabled: boolean, onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack?.();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, onBack]);
}

/** An overlay, not a Modal: iOS drops a picker or share sheet that opens while a Modal closes. */
export function Sheet({ title, onClose, footer, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isCovered } = useSheetRegistration();
  const { blockRepeatTap } = useRepeatTapControls();
  useAndroidBack(!isCovered, onClose);
  useAnnouncement(title);
  useEffect(() => {
    Keyboard.dismiss();
    blockRepeatTap();
    return blockRepeatTap;
  }, [blockRepeatTap]);

  // The iOS number pad has no dismiss key, so a tap outside must not discard the input.
  const handleScrimPress = () => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose?.());

  return (
    <Portal>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        collapsable={false}
        aria-hidden={isCovered}
        style={[styles.scrim, { paddingTop: insets.top + SPACE.lg }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={handleScrimPress}
          style={StyleSheet.absoluteFill}
        />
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
