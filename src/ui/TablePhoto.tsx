import { memo, useState } from 'react';
import { Image, StyleSheet, View, type ImageStyle, type LayoutRectangle } from 'react-native';
import { createStyles } from './theme';

interface TablePhotoProps {
  uri: string | null;
  isRotated?: boolean;
  isDimmed?: boolean;
}

function getRotatedStyle({ width, height }: LayoutRectangle): ImageStyle {
  return {
    position: 'absolute',
    width: height,
    height: width,
    left: (width - height) / 2,
    top: (height - width) / 2,
    transform: [{ rotate: '90deg' }],
  };
}

/** Fills its parent with the photo, or with plain green if there is none or it fails to load. */
export const TablePhoto = memo(function TablePhoto({ uri, isRotated, isDimmed }: TablePhotoProps) {
  const styles = useStyles();
  const [bounds, setBounds] = useState<LayoutRectangle>();
  const [failedUri, setFailedUri] = useState<string>();
  return (
    <View
      aria-hidden
      testID="table-background"
      style={styles.container}
      onLayout={(event) => setBounds(event.nativeEvent.layout)}
    >
      {uri !== null && uri !== failedUri && (
        <>
          <Image
            testID="table-photo"
            source={{ uri }}
            resizeMode="cover"
            onError={() => setFailedUri(uri)}
            style={isRotated ? bounds && getRotatedStyle(bounds) : StyleSheet.absoluteFill}
          />
          {isDimmed && <View style={styles.dim} />}
        </>
      )}
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  container: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: colors.tableGreen,
  },
  dim: { flex: 1, backgroundColor: colors.photoDim },
}));
