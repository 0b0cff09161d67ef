import { useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { createStyles, SPACE, useColors } from './theme';

// Most queries finish within a frame or two, where a spinner would only flicker.
const SPINNER_DELAY_MS = 200;

export function LoadingState() {
  const styles = useStyles();
  const colors = useColors();
  const [isSpinnerVisible, setIsSpinnerVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSpinnerVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={styles.container}>
      {isSpinnerVisible && (
        <ActivityIndicator aria-label="Loading" size="large" color={colors.textMuted} />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACE.xl,
    backgroundColor: colors.background,
  },
}));
