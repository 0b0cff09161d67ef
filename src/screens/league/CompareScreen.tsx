import { useState } from 'react';
import { Screen, ScrollBody } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import type { ScreenProps } from '../routes';
import { PlayerSelect } from '../setup/PlayerSelect';
import { LoadingScreen } from '../shared/FallbackScreens';
import { useLeague, useRatings } from '../shared/useQuery';
import { Comparison } from './Comparison';

const TITLE = 'Compare';

export function CompareScreen({ route }: ScreenProps<'Compare'>) {
  const league = useLeague();
  const ratings = useRatings();
  const [firstId, setFirstId] = useState(route.params?.firstId);
  const [secondId, setSecondId] = useState(route.params?.secondId);
  if (!league || !ratings) return <LoadingScreen title={TITLE} />;

  const first = league.players.get(firstId ?? '');
  const second = league.players.get(secondId ?? '');
  return (
    <Screen title={TITLE}>
      <ScrollBody>
        <PlayerSelect
          label="First player"
          league={league}
          value={first}
          excludedId={secondId}
          onChange={setFirstId}
        />
        <PlayerSelect
          label="Second player"
          league={league}
          value={second}
          excludedId={firstId}
          onChange={setSecondId}
        />
        {first && second ? (
          <Comparison league={league} model={ratings.model} first={first} second={second} />
        ) : (
          <Section note="Choose two players to see them side by side." />
        )}
      </ScrollBody>
    </Screen>
  );
}
