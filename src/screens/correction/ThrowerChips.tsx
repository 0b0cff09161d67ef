import { View } from 'react-native';
import type { GameView } from '../../db/games/gameQueries';
import { getPlayerName } from '../../domain/game/describe';
import { TEAMS } from '../../domain/game/teams';
import { Chip } from '../../ui/Chip';
import { layout } from '../../ui/theme';

interface ThrowerChipsProps {
  view: GameView;
  throwerId: string | null;
  onChange: (throwerId: string) => void;
}

export function ThrowerChips({ view: { game, players }, throwerId, onChange }: ThrowerChipsProps) {
  return (
    <View style={layout.wrap}>
      {TEAMS.flatMap((team) =>
        game.lineup[team].map((playerId) => (
          <Chip
            key={playerId}
            label={getPlayerName(players, playerId)}
            isSelected={playerId === throwerId}
            selectedColor={`team${team}`}
            onPress={() => onChange(playerId)}
          />
        )),
      )}
    </View>
  );
}
