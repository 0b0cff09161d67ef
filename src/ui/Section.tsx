import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { SPACE } from './theme';

interface SectionProps {
  title?: string;
  note?: string;
  children?: ReactNode;
}

/** A titled group of inset content. */
export function Section({ title, note, children }: SectionProps) {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text role="heading" aria-level={2} variant="label" color="textMuted">
          {title}
        </Text>
      )}
      {note !== undefined && (
        <Text variant="caption" color="textMuted">
          {note}
        </Text>
      )}
      {children}
    </View>
  );
}

/** A titled group of edge-to-edge rows. */
export function RowSection({ title, note, children }: SectionProps) {
  return (
    <View>
      <Section title={title} note={note} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.lg,
    paddingBottom: SPACE.sm,
  },
});
