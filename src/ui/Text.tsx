import { createContext, use } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { TEXT_VARIANTS, useColors, type ColorName } from './theme';

const variantStyles = StyleSheet.create(TEXT_VARIANTS);

/** Caps the system text size in regions that cannot scroll. */
export const MaxFontScaleContext = createContext(2);

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={use(MaxFontScaleContext)}
      style={[variantStyles[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
