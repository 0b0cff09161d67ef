import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { getResultScoreError, MAX_RESULT_SCORE } from '../../domain/game/result';
import { mapTeams, TEAMS, type ByTeam } from '../../domain/game/teams';
import type { Score } from '../../domain/game/types';
import { FormTextField } from '../../ui/FormTextField';
import { MaxFontScaleContext } from '../../ui/Text';
import { layout } from '../../ui/theme';

interface ScoreFormValues {
  scoreA: string;
  scoreB: string;
}

export function parseScoreFields(values: ScoreFormValues): Score {
  return mapTeams((team) => Number(values[`score${team}`]));
}

function validateScore(text: string, values: ScoreFormValues): string | undefined {
  if (!/^\d+$/.test(text.trim())) return 'Enter a whole number';
  const score = parseScoreFields(values);
  return score.A === score.B ? getResultScoreError(score) : undefined;
}

/** Edits the `scoreA` and `scoreB` fields of the enclosing form. */
export function ScoreFields({ teamNames }: { teamNames: ByTeam<string> }) {
  const { control } = useFormContext<ScoreFormValues>();
  return (
    <View style={[layout.columns, { alignItems: 'flex-end' }]}>
      {TEAMS.map((team) => (
        <View key={team} style={layout.fill}>
          <MaxFontScaleContext value={1.2}>
            <FormTextField
              control={control}
              name={`score${team}`}
              rules={{ validate: validateScore, deps: ['scoreA', 'scoreB'] }}
              label={`${teamNames[team]} score`}
              inputMode="numeric"
              maxLength={String(MAX_RESULT_SCORE).length}
              selectTextOnFocus
            />
          </MaxFontScaleContext>
        </View>
      ))}
    </View>
  );
}
