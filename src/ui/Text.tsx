import { createContext, use } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { TEXT_VARIANTS, useColors, type ColorName } from './theme';

/** Small text doubles, and text that is already large grows less, as in the system's own styles. */
const MAX_SCALED_FONT_SIZE = 30;

const variantStyles = StyleSheet.create(TEXT_VARIANTS);

/** Caps the system text size in regions that cannot scroll. */
export const MaxFontScaleContext = createContext(2);

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  color?: ColorName;
}

export function Text({
  variant = 'body',
  color = 'text',
  maxFontSizeMultiplier,
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  const maxFontScale = Math.min(
    use(MaxFontScaleContext),
    MAX_SCALED_FONT_SIZE / TEXT_VARIANTS[variant].fontSize,
    maxFontSizeMultiplier ?? Infinity,
  );
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[variantStyles[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
