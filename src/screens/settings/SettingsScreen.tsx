import { observePreferences } from '../../db/preferences';
import { exportSheet, type ExportSubject } from '../../db/sheets/exportSheet';
import { ActionRow } from '../../ui/ListRow';
import { useRunWithProgress } from '../../ui/overlay/Progress';
import { Screen, ScrollBody } from '../../ui/Screen';
import { RowSection, Section } from '../../ui/Section';
import { SpokenScoreSwitch } from '../live/SpokenScoreSwitch';
import type { ScreenProps } from '../routes';
import { useStore } from '../shared/appContext';
import { useQuery } from '../shared/useQuery';
import { useShareFile } from '../shared/useShareFile';
import { BackupSection } from './BackupSection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const store = useStore();
  const preferences = useQuery(observePreferences);
  const shareFile = useShareFile();
  const runWithProgress = useRunWithProgress();
  const shareSheet = (subject: ExportSubject) =>
    shareFile(() =>
      runWithProgress('Making the sheet', (onProgress) => exportSheet(store, subject, onProgress)),
    );

  return (
    <Screen title="Settings">
      <ScrollBody>
        <BackupSection />
        <RowSection title="Bring games in">
          <ActionRow
            icon="undo"
            title="Restore a backup"
            subtitle="From this phone or another. Adds what is missing."
            onPress={() => navigation.navigate('Restore')}
          />
          <ActionRow
            icon="log"
            title="Import a results sheet"
            subtitle="CSV, TSV or .xlsx"
            onPress={() => navigation.navigate('Import')}
          />
          <ActionRow
            icon="edit"
            title="Enter a result"
            subtitle="For a game that nobody scored in the app"
            onPress={() => navigation.navigate('EnterResult')}
          />
          <ActionRow
            icon="players"
            title="Merge players"
            subtitle="Two entries for one person become one"
            onPress={() => navigation.navigate('MergePlayers')}
          />
        </RowSection>
        <RowSection title="Take them out as CSV">
          <ActionRow icon="share" title="Export games" onPress={() => shareSheet('games')} />
          <ActionRow icon="share" title="Export throws" onPress={() => shareSheet('throws')} />
          <ActionRow
            icon="share"
            title="Export player stats"
            onPress={() => shareSheet('players')}
          />
        </RowSection>
        <Section title="Live Mode">
          {preferences && <SpokenScoreSwitch preferences={preferences} />}
        </Section>
        <ActionRow
          icon="info"
          title="About and privacy"
          onPress={() => navigation.navigate('About')}
        />
      </ScrollBody>
    </Screen>
  );
}
