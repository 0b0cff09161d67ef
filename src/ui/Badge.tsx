import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { RADIUS, SPACE, TONES, useColors, type Tone } from './theme';

const MAX_FONT_SCALE = 1.4;

export const Badge = memo(function Badge({
  label,
  tone = 'divider',
}: {
  label: string;
  tone?: Tone;
}) {
  const backgroundColor = useColors()[tone];
  return (
    <Text
      variant="label"
      color={TONES[tone]}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.badge, { backgroundColor }]}
    >
      {label}
    </Text>
  );
});

const styles = StyleSheet.create({
  badge: {
    fontSize: 13,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: RADIUS / 2,
    overflow: 'hidden',
  },
});
