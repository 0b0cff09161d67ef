import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout, useColors } from './theme';

/** The painted panel that carries a screen's headline figures. */
export function Board({ children }: { children: ReactNode }) {
  return <View style={[layout.padded, { backgroundColor: useColors().board }]}>{children}</View>;
}
