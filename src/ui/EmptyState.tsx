import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { createStyles, layout, RADIUS, SPACE } from './theme';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.container}>
      <View style={styles.emblem}>
        <Icon name={icon} color="accent" size={44} />
      </View>
      <Text role="heading" aria-level={2} variant="heading" style={layout.centerText}>
        {title}
      </Text>
      <Text color="textMuted" style={layout.centerText}>
        {message}
      </Text>
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACE.md,
    padding: SPACE.xl,
    backgroundColor: colors.background,
  },
  emblem: {
    alignSelf: 'center',
    padding: SPACE.lg,
    borderRadius: RADIUS,
    backgroundColor: colors.board,
    transform: [{ rotate: '-4deg' }],
  },
}));
