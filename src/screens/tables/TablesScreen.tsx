import { countBy } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../domain/format';
import { listActiveTables, type Table } from '../../domain/league';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Icon } from '../../ui/Icon';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { TablePhoto } from '../../ui/TablePhoto';
import { RADIUS } from '../../ui/theme';
import { useStackNavigation } from '../routes';
import { LoadingScreen } from '../shared/FallbackScreens';
import { usePhotoUri } from '../shared/usePhotoUri';
import { useLeague } from '../shared/useQuery';

const TITLE = 'Tables';

function TableRow({ table, gameCount }: { table: Table; gameCount: number }) {
  const navigation = useStackNavigation();
  const uri = usePhotoUri(table.photoUri);
  return (
    <ListRow
      title={table.name}
      subtitle={formatCount(gameCount, 'game')}
      leading={
        <View style={styles.thumbnail}>
          <TablePhoto uri={uri} />
        </View>
      }
      trailing={<Icon name="forward" color="textMuted" />}
      onPress={() => navigation.navigate('TableEditor', { tableId: table.id })}
    />
  );
}

export function TablesScreen() {
  const navigation = useStackNavigation();
  const league = useLeague();
  if (!league) return <LoadingScreen title={TITLE} isTab />;

  const tables = listActiveTables(league);
  const gameCounts = countBy(league.games, (game) => game.tableId ?? '');
  return (
    <Screen
      title={TITLE}
      isTab
      footer={
        <Button
          label="Add table"
          icon="add"
          variant="primary"
          onPress={() => navigation.navigate('TableEditor')}
        />
      }
    >
      {tables.length > 0 ? (
        <List
          data={tables}
          renderItem={({ item }) => <TableRow table={item} gameCount={gameCounts[item.id] ?? 0} />}
        />
      ) : (
        <EmptyState
          icon="table"
          title="No tables yet"
          message="Photograph your table to score on it, and see who plays best there."
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 112, aspectRatio: 16 / 9, borderRadius: RADIUS, overflow: 'hidden' },
});
