import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { createStyles, layout, SPACE, TARGET_SIZE } from './theme';
import { Touchable } from './Touchable';

interface DisclosureProps {
  label: string;
  summary: string;
  isInitiallyExpanded?: boolean;
  children: ReactNode;
}

export function Disclosure({
  label,
  summary,
  isInitiallyExpanded = false,
  children,
}: DisclosureProps) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <View style={styles.container}>
      <Touchable
        aria-label={label}
        aria-expanded={isExpanded}
        accessibilityHint={summary}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[layout.row, styles.header]}
      >
        <View style={layout.fill}>
          <Text variant="strong">{label}</Text>
          <Text variant="caption" color="textMuted">
            {summary}
          </Text>
        </View>
        <Icon name={isExpanded ? 'collapse' : 'expand'} />
      </Touchable>
      {isExpanded && children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    gap: SPACE.md,
    paddingTop: SPACE.sm,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  header: { minHeight: TARGET_SIZE },
}));
