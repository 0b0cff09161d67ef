import { View } from 'react-native';
import {
  listGameRecords,
  listPlayerAwards,
  MIN_LEAGUE_GAMES,
  type Award,
} from '../../domain/stats/awards';
import { listBestDuos, MIN_DUO_GAMES } from '../../domain/stats/breakdowns';
import { Button } from '../../ui/Button';
import { RowFrame } from '../../ui/ListRow';
import { NumberPlate } from '../../ui/NumberPlate';
import { Screen, ScrollBody } from '../../ui/Screen';
import { RowSection } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { layout } from '../../ui/theme';
import { WinRecordRows } from '../playerDetail/WinRecordRows';
import { useStackNavigation, type ScreenProps } from '../routes';
import { LoadingScreen } from '../shared/FallbackScreens';
import { useLeague } from '../shared/useQuery';

const TITLE = 'League';

function AwardRows({
  title,
  emptyNote,
  awards,
}: {
  title: string;
  emptyNote: string;
  awards: readonly Award[];
}) {
  const navigation = useStackNavigation();
  return (
    <RowSection title={title} note={awards.length === 0 ? emptyNote : undefined}>
      {awards.map(({ gameId, ...award }) => (
        <RowFrame
          key={award.title}
          onPress={
            gameId === undefined ? undefined : () => navigation.navigate('GameDetail', { gameId })
          }
        >
          <View style={layout.fill}>
            <Text variant="label" color="chartLine">
              {award.title}
            </Text>
            <Text variant="strong">{award.holder}</Text>
            <Text variant="caption" color="textMuted">
              {award.detail}
            </Text>
          </View>
          <NumberPlate value={award.value} fontSize={30} />
        </RowFrame>
      ))}
    </RowSection>
  );
}

export function LeagueScreen({ navigation }: ScreenProps<'League'>) {
  const league = useLeague();
  if (!league) return <LoadingScreen title={TITLE} />;
  return (
    <Screen
      title={TITLE}
      footer={
        <Button
          label="Compare two players"
          icon="balance"
          onPress={() => navigation.navigate('Compare')}
        />
      }
    >
      <ScrollBody>
        <WinRecordRows
          title={`Best duos, from ${MIN_DUO_GAMES} games up`}
          emptyNote="No pair has finished that many games together yet."
          entries={listBestDuos(league)}
        />
        <AwardRows
          title="Awards"
          emptyNote="Awards appear once someone has finished a few games."
          awards={listPlayerAwards(league)}
        />
        <AwardRows
          title="Records"
          emptyNote={`Records appear after ${MIN_LEAGUE_GAMES} finished games.`}
          awards={listGameRecords(league)}
        />
      </ScrollBody>
    </Screen>
  );
}
