import { StyleSheet, View } from 'react-native';

import { Badge } from '../../ui/Badge';
import { TablePhoto } from '../../ui/TablePhoto';
import { Text } from '../../ui/Text';
import { layout, RADIUS, SPACE } from '../../ui/theme';

const PHOTO_ASPECT_RATIO = 16 / 9;
const PHONE_ASPECT_RATIO = 9 / 19.5;

/** The whole photo, beside the part of it that Live Mode shows on a phone. */
export function PhotoPreview({ uri, isRotated }: { uri: string | null; isRotated: boolean }) {
  return (
    <View style={layout.columns}>
      <View style={{ flex: PHOTO_ASPECT_RATIO }}>
        <View style={[styles.frame, { aspectRatio: PHOTO_ASPECT_RATIO }]}>
          <TablePhoto uri={uri} />
        </View>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1}>
          {uri === null ? 'No photo: games use plain green' : 'Photo'}
        </Text>
      </View>
      <View style={{ flex: PHONE_ASPECT_RATIO }}>
        <View
          accessible
          role="img"
          aria-label="Live Mode preview"
          style={[styles.frame, styles.screen, { aspectRatio: PHONE_ASPECT_RATIO }]}
        >
          <TablePhoto uri={uri} isRotated={isRotated} isDimmed />
          <Badge label="B" tone="teamB" />
          <Badge label="A" tone="teamA" />
        </View>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1}>
          In game
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS, overflow: 'hidden' },
  screen: { alignItems: 'center', justifyContent: 'space-between', paddingVertical: SPACE.sm },
});
