import { View } from 'react-native';
import { getInitials } from '../../domain/names';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';

const SIZE = 40;

export function Avatar({ name }: { name: string }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.avatar}>
      <Text variant="label" color="onBoard" numberOfLines={1} maxFontSizeMultiplier={1}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  avatar: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZE / 2,
    backgroundColor: colors.boardRaised,
  },
}));
