import { View } from 'react-native';
import { listPlayerIds, MAX_TEAM_SIZE, TEAMS, type Lineup } from '../../domain/game/teams';
import type { WinCondition } from '../../domain/game/winning';
import {
  findFairestLineup,
  getWinChance,
  splitIntoPercentages,
} from '../../domain/rating/winChance';
import { Chip } from '../../ui/Chip';
import { useShowToast } from '../../ui/overlay/Toast';
import { Text } from '../../ui/Text';
import { layout, SPACE, useColors } from '../../ui/theme';
import { useRatings } from '../shared/useQuery';

interface MatchupProps {
  lineup: Lineup;
  rules: WinCondition;
  onChange: (lineup: Lineup) => void;
}

export function Matchup({ lineup, rules, onChange }: MatchupProps) {
  const colors = useColors();
  const showToast = useShowToast();
  const model = useRatings()?.model;
  if (!model) return null;

  const percentages = splitIntoPercentages(getWinChance(model.getAdvantage(lineup), rules));
  const balanceTeams = () => {
    onChange(findFairestLineup(model, lineup, rules));
    showToast({ text: 'This is the most even split' });
  };
  return (
    <View style={layout.row}>
      <View
        accessible
        role="img"
        aria-label={`Win chance: Team A ${percentages.A}%, Team B ${percentages.B}%`}
        style={layout.fill}
      >
        <View style={layout.row}>
          <Text variant="strong" color="teamAText" maxFontSizeMultiplier={1}>
            {percentages.A}%
          </Text>
          <Text
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={1}
            style={[layout.fill, layout.centerText]}
          >
            win chance
          </Text>
          <Text variant="strong" color="teamBText" maxFontSizeMultiplier={1}>
            {percentages.B}%
          </Text>
        </View>
        <View style={[layout.columns, { gap: 2 }]}>
          {TEAMS.map((team) => (
            <View
              key={team}
              style={{
                flex: percentages[team],
                height: SPACE.sm,
                backgroundColor: colors[`team${team}`],
              }}
            />
          ))}
        </View>
      </View>
      {listPlayerIds(lineup).length === 2 * MAX_TEAM_SIZE && (
        <Chip label="Fair teams" icon="balance" onPress={balanceTeams} />
      )}
    </View>
  );
}
