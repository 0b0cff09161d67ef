import { useState } from 'react';
import { from } from 'rxjs';
import { importSheet } from '../../db/sheets/importSheet';
import { previewImport, type ImportDraft, type ImportPreview } from '../../db/sheets/previewImport';
import type { Store } from '../../db/store';
import { formatCount } from '../../domain/format';
import { guessColumns } from '../../domain/sheet/guess/guessColumns';
import type { Worksheet } from '../../domain/sheet/types';
import { Button } from '../../ui/Button';
import { ChipGroup } from '../../ui/ChipGroup';
import { useRunWithProgress } from '../../ui/overlay/Progress';
import { useShowToast } from '../../ui/overlay/Toast';
import { Screen, ScrollBody } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { useStackNavigation } from '../routes';
import { useStore } from '../shared/appContext';
import { LoadingScreen } from '../shared/FallbackScreens';
import { useQuery } from '../shared/useQuery';
import { INTERRUPTED_TEXT, useRunTask } from '../shared/useTask';
import { ColumnList } from './ColumnList';
import { ImportSummary } from './ImportSummary';
import { QuestionNotice } from './QuestionNotice';

const TITLE = 'Import';

export interface SheetFile {
  name: string;
  worksheets: [Worksheet, ...Worksheet[]];
}

function createDraft(
  { name: fileName, worksheets }: SheetFile,
  worksheetName?: string,
): ImportDraft {
  const worksheet = worksheets.find(({ name }) => name === worksheetName) ?? worksheets[0];
  return { fileName, worksheet, columns: guessColumns(worksheet), aliases: new Map() };
}

function observePreview(store: Store, draft: ImportDraft) {
  return from(previewImport(store, draft));
}

function getImportLabel({ plan, problems }: ImportPreview): string {
  if (plan.newGames.length === 0) return 'Import';
  const skipped = problems.length > 0 ? `, skip ${formatCount(problems.length, 'row')}` : '';
  return `Import ${formatCount(plan.newGames.length, 'game')}${skipped}`;
}

export function ImportEditor({ file }: { file: SheetFile }) {
  const store = useStore();
  const navigation = useStackNavigation();
  const runTask = useRunTask();
  const runWithProgress = useRunWithProgress();
  const showToast = useShowToast();
  const [draft, setDraft] = useState(() => createDraft(file));
  const preview = useQuery(observePreview, draft);
  if (!preview) return <LoadingScreen title={TITLE} />;

  const updateDraft = (fields: Partial<ImportDraft>) => setDraft({ ...draft, ...fields });
  const canImport = preview.draft === draft && preview.plan.newGames.length > 0;
  const importAndLeave = async () => {
    const request = { fileName: file.name, games: preview.reading.games, aliases: draft.aliases };
    const gameCount = await runWithProgress('Importing', (onProgress) =>
      importSheet(store, request, onProgress),
    );
    showToast({ text: `${formatCount(gameCount, 'game')} imported` });
    navigation.popTo('Home');
  };

  return (
    <Screen
      title={TITLE}
      footer={
        <Button
          label={getImportLabel(preview)}
          variant="primary"
          disabled={!canImport}
          onPress={() => runTask(importAndLeave, INTERRUPTED_TEXT)}
        />
      }
    >
      <ScrollBody key={draft.worksheet.name}>
        <Section note={`${file.name} · ${formatCount(draft.worksheet.rows.length, 'row')}`}>
          {file.worksheets.length > 1 && (
            <ChipGroup
              label="Worksheet"
              options={file.worksheets.map(({ name }) => name)}
              value={draft.worksheet.name}
              getOptionLabel={String}
              onChange={(name) => setDraft(createDraft(file, name))}
            />
          )}
          {preview.reading.questions.map((question) => (
            <QuestionNotice
              key={question.option}
              question={question}
              options={draft}
              onChange={updateDraft}
            />
          ))}
        </Section>
        {preview.reading.questions.every(({ isAnswered }) => isAnswered) && (
          <ImportSummary
            preview={preview}
            onAliasesChange={(aliases) => updateDraft({ aliases })}
          />
        )}
        <ColumnList
          worksheet={draft.worksheet}
          columns={draft.columns}
          onChange={(columns) => updateDraft({ columns, aliases: new Map() })}
        />
      </ScrollBody>
    </Screen>
  );
}
