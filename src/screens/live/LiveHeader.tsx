import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Preferences } from '../../db/preferences';
import type { Game } from '../../domain/game/types';
import { Badge } from '../../ui/Badge';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { createStyles, layout, SPACE, TARGET_SIZE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { EditRulesSheet } from './EditRulesSheet';
import { LiveMenu } from './LiveMenu';

interface LiveHeaderProps {
  game: Game;
  preferences: Preferences;
  isLogOpen: boolean;
  onLogOpenChange: (isOpen: boolean) => void;
}

export function LiveHeader({ game, preferences, isLogOpen, onLogOpenChange }: LiveHeaderProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rules'>();
  const closeSheet = () => setOpenSheet(undefined);
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <IconButton
        icon="menu"
        label="Menu"
        onPress={() => setOpenSheet('menu')}
        style={styles.side}
      />
      <View style={[layout.row, styles.rules]}>
        <Text role="heading" variant="button" color="onBoard">
          First to {game.rules.scoreLimit}
        </Text>
        {game.rules.winByTwo && <Badge label="Win by two" tone="boardRaised" />}
      </View>
      <Touchable
        aria-label="Log"
        aria-expanded={isLogOpen}
        onPress={() => onLogOpenChange(!isLogOpen)}
        style={[styles.side, styles.logButton]}
      >
        <Text variant="button" color={isLogOpen ? 'accent' : 'onBoard'}>
          Log
        </Text>
        <Icon
          name={isLogOpen ? 'collapse' : 'expand'}
          color={isLogOpen ? 'accent' : 'onBoard'}
          size={18}
        />
      </Touchable>
      {openSheet === 'menu' && (
        <LiveMenu
          game={game}
          preferences={preferences}
          onEditRules={() => setOpenSheet('rules')}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'rules' && <EditRulesSheet game={game} onClose={closeSheet} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  header: { flexDirection: 'row', backgroundColor: colors.board },
  side: { width: 64 },
  rules: { flex: 1, justifyContent: 'center' },
  logButton: {
    height: TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
  },
}));
