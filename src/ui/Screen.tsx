import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { MaxFontScaleContext, Text } from './Text';
import { createStyles, HEADER_HEIGHT, layout, SPACE } from './theme';

interface ScreenProps {
  title: string;
  /** A tab has no back button, and the tab bar covers its bottom inset. */
  isTab?: boolean;
  headerActions?: ReactNode;
  /** The main action, pinned above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, isTab = false, headerActions, footer, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  return (
    <View style={[styles.screen, !isTab && { paddingBottom: insets.bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <View style={[styles.header, { paddingTop: insets.top }]}>
          <View style={[styles.headerRow, isTab && styles.tabHeaderRow]}>
            {!isTab && <IconButton icon="back" label="Back" onPress={() => navigation.goBack()} />}
            <Text
              role="heading"
              variant="title"
              color="onBoard"
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              style={[layout.fill, !isTab && styles.stackTitle]}
            >
              {title}
            </Text>
            {headerActions}
          </View>
        </View>
        <View style={layout.fill}>{children}</View>
        {footer && (
          <View style={styles.footer}>
            <MaxFontScaleContext value={1.3}>{footer}</MaxFontScaleContext>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

export function ScrollBody({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrollContent}>
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { backgroundColor: colors.board },
  headerRow: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
  },
  stackTitle: { fontSize: 21 },
  tabHeaderRow: { paddingLeft: SPACE.lg },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  scrollContent: { paddingBottom: SPACE.xl },
}));
