import { useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { requireValue } from '../../domain/errors';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Sheet } from '../../ui/overlay/Sheet';
import { Section } from '../../ui/Section';
import { MaxFontScaleContext, Text } from '../../ui/Text';
import { createStyles, layout, SPACE } from '../../ui/theme';
import { useServices } from './appContext';
import { useShareFile } from './useShareFile';

interface ShareImageSheetProps {
  subject: 'result' | 'standings' | 'bracket';
  /** The content sets its own width, which may exceed the screen's. */
  isWide?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Previews `children` as a card, and shares exactly that card as a PNG. */
export function ShareImageSheet({ subject, isWide, onClose, children }: ShareImageSheetProps) {
  const styles = useStyles();
  const { viewCapture } = useServices();
  const shareFile = useShareFile();
  const cardRef = useRef<View>(null);

  async function captureCard() {
    const png = await viewCapture.capturePng(requireValue(cardRef.current, 'cardRef.current'));
    return { name: `beer-die-${subject}.png`, mimeType: 'image/png', chunks: [png] };
  }

  const card = (
    <View ref={cardRef} collapsable={false} style={styles.card}>
      <MaxFontScaleContext value={1}>
        {children}
        <View style={[layout.row, styles.brand]}>
          <Icon name="die" color="onAccent" />
          <Text variant="title" color="onAccent">
            Beer Die
          </Text>
        </View>
      </MaxFontScaleContext>
    </View>
  );
  return (
    <Sheet
      title={`Share the ${subject}`}
      onClose={onClose}
      footer={
        <Button
          label="Share image"
          icon="share"
          variant="primary"
          onPress={() => shareFile(captureCard)}
        />
      }
    >
      {isWide && <Section note="Scroll sideways to see the rest. The image has all of it." />}
      <ScrollView horizontal={isWide} tabIndex={0} contentContainerStyle={styles.preview}>
        {card}
      </ScrollView>
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  preview: { flexGrow: 1, padding: SPACE.sm },
  card: { flexGrow: 1, backgroundColor: colors.background },
  brand: { justifyContent: 'center', padding: SPACE.xs, backgroundColor: colors.accent },
}));
