import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import type { GameView } from '../../db/games/gameQueries';
import type { Preferences } from '../../db/preferences';
import type { Action } from '../../domain/game/types';
import { isAwaitingConfirmation } from '../../domain/game/winning';
import { findActiveTable } from '../../domain/league';
import { TablePhoto } from '../../ui/TablePhoto';
import { MaxFontScaleContext } from '../../ui/Text';
import { createStyles, layout, SPACE } from '../../ui/theme';
import { CorrectionSheet } from '../correction/CorrectionSheet';
import { usePhotoUri } from '../shared/usePhotoUri';
import { GestureSurface } from './GestureSurface';
import { LiveHeader } from './LiveHeader';
import { ThrowPad } from './pad/ThrowPad';
import { RecentLog } from './RecentLog';
import { SwipeArea } from './SwipeArea';
import { TeamSide } from './TeamSide';
import { useLiveControls } from './useLiveControls';
import { useSpokenScore } from './useSpokenScore';
import { useWinPercentages } from './useWinPercentages';
import { WinSheet } from './WinSheet';

// Live Mode never scrolls, so it caps the text size and adapts to the available height.
const MAX_FONT_SCALE = 1.15;
const MIN_HEIGHT_FOR_LARGE_SCORES = 700;
const MIN_HEIGHT_FOR_LOG_WITH_PAD = 760;

export function LiveGame({ view, preferences }: { view: GameView; preferences: Preferences }) {
  const { game, tables } = view;
  const styles = useStyles();
  const controls = useLiveControls(view);
  const winPercentages = useWinPercentages(game);
  const table = findActiveTable(tables, game.tableId);
  const photoUri = usePhotoUri(table?.photoUri);
  const [isLogOpen, setIsLogOpen] = useState(false);
  const [correctedAction, setCorrectedAction] = useState<Action>();
  useSpokenScore(game, preferences.isScoreSpoken);

  const insets = useSafeAreaInsets();
  const height = useSafeAreaFrame().height - insets.top - insets.bottom;
  const isCompact = height < MIN_HEIGHT_FOR_LARGE_SCORES || isLogOpen;
  const hasRoomForPad = !isLogOpen || height >= MIN_HEIGHT_FOR_LOG_WITH_PAD;

  return (
    <GestureSurface onGesture={controls.handleGesture}>
      <TablePhoto uri={photoUri} isRotated={table?.isPhotoRotated} isDimmed />
      <MaxFontScaleContext value={MAX_FONT_SCALE}>
        <LiveHeader
          game={game}
          preferences={preferences}
          isLogOpen={isLogOpen}
          onLogOpenChange={setIsLogOpen}
        />
        <View style={[layout.contentWidth, styles.table]}>
          <TeamSide
            team="B"
            winPercent={winPercentages?.B}
            view={view}
            controls={controls}
            isCompact={isCompact}
          />
          <SwipeArea
            game={game}
            controls={controls}
            log={isLogOpen ? <RecentLog view={view} onSelect={setCorrectedAction} /> : null}
          />
          <TeamSide
            team="A"
            winPercent={winPercentages?.A}
            view={view}
            controls={controls}
            isCompact={isCompact}
          />
        </View>
        <View style={[styles.dock, { paddingBottom: insets.bottom }]}>
          {hasRoomForPad && (
            <ThrowPad view={view} controls={controls} isCollapsed={preferences.isPadCollapsed} />
          )}
        </View>
      </MaxFontScaleContext>
      {correctedAction && (
        <CorrectionSheet
          view={view}
          action={correctedAction}
          onClose={() => setCorrectedAction(undefined)}
        />
      )}
      {isAwaitingConfirmation(game) && <WinSheet view={view} onUndo={controls.submitUndo} />}
    </GestureSurface>
  );
}

const useStyles = createStyles((colors) => ({
  table: { flex: 1, gap: SPACE.xs, padding: SPACE.sm },
  dock: { backgroundColor: colors.board },
}));
