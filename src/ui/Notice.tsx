import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { createStyles, RADIUS, SPACE } from './theme';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  title?: string;
  message: string;
  children?: ReactNode;
}

export function Notice({ title, message, children }: NoticeProps) {
  const styles = useStyles();
  useAnnouncement(title ?? message);
  return (
    <View style={styles.notice}>
      {title !== undefined && <Text variant="strong">{title}</Text>}
      <Text variant="caption">{message}</Text>
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  notice: {
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
}));
