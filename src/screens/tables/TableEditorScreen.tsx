import { toBase64 } from '@exodus/bytes/base64.js';
import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { deleteTable, saveTable, type TableDraft } from '../../db/tables/tableWrites';
import { listActiveTables, type Table } from '../../domain/league';
import { getNameError } from '../../domain/names';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { IconButton } from '../../ui/IconButton';
import { Screen, ScrollBody } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import type { ScreenProps } from '../routes';
import { useStore } from '../shared/appContext';
import { LoadingScreen } from '../shared/FallbackScreens';
import { useDiscardPrompt } from '../shared/useDiscardPrompt';
import { usePhotoUri } from '../shared/usePhotoUri';
import { useLeague } from '../shared/useQuery';
import { useConfirmWarnings, useRunTask } from '../shared/useTask';
import { PhotoPreview } from './PhotoPreview';
import { PhotoSourceButtons } from './PhotoSourceButtons';

function usePreviewUri(photo: TableDraft['photo']): string | null {
  const storedUri = usePhotoUri(typeof photo === 'string' ? photo : null);
  return useMemo(
    () =>
      photo === null || typeof photo === 'string'
        ? storedUri
        : `data:image/jpeg;base64,${toBase64(photo)}`,
    [photo, storedUri],
  );
}

function TableEditor({ table, otherTables }: { table?: Table; otherTables: Table[] }) {
  const store = useStore();
  const runTask = useRunTask();
  const confirmDelete = useConfirmWarnings({
    title: 'Delete this table?',
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  const storedPhoto = table?.photoUri ?? null;
  // Outside the form, which would compare the JPEG byte by byte on every change.
  const [photo, setPhoto] = useState<TableDraft['photo']>(storedPhoto);
  const previewUri = usePreviewUri(photo);
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues: { name: table?.name ?? '', isPhotoRotated: table?.isPhotoRotated ?? false },
  });
  const isPhotoRotated = useWatch({ control, name: 'isPhotoRotated' });
  const closeEditor = useDiscardPrompt(formState.isDirty || photo !== storedPhoto);

  const submitForm = handleSubmit(async (values) => {
    await saveTable(store, { ...values, photo }, table?.id);
    closeEditor();
  });

  async function deleteAndClose(tableId: string) {
    if (
      !(await confirmDelete([
        'Its photo is removed. Its games are kept, labelled “Deleted table”.',
      ]))
    )
      return;
    await deleteTable(store, tableId);
    closeEditor();
  }

  return (
    <Screen
      title={table ? 'Edit table' : 'New table'}
      headerActions={
        table && (
          <IconButton
            icon="delete"
            label="Delete table"
            onPress={() => runTask(() => deleteAndClose(table.id), { title: 'Not deleted' })}
          />
        )
      }
      footer={<Button label="Save" variant="primary" onPress={() => runTask(submitForm)} />}
    >
      <ScrollBody>
        <Section>
          <FormTextField
            control={control}
            name="name"
            rules={{ validate: (name) => getNameError(name, otherTables) }}
            label="Table name"
            placeholder="Such as Garage"
            autoCapitalize="words"
            returnKeyType="done"
          />
        </Section>
        <Section title="Photo">
          <PhotoSourceButtons onPicked={setPhoto} />
          <PhotoPreview uri={previewUri} isRotated={isPhotoRotated} />
          {previewUri !== null && (
            <>
              <SwitchRow
                label="Turn a quarter"
                description="For a shot of the table top: shows more of it, with its ends facing the teams."
                value={isPhotoRotated}
                onChange={(value) => setValue('isPhotoRotated', value, { shouldDirty: true })}
              />
              <Button label="Remove photo" onPress={() => setPhoto(null)} />
            </>
          )}
        </Section>
      </ScrollBody>
    </Screen>
  );
}

export function TableEditorScreen({ route }: ScreenProps<'TableEditor'>) {
  const league = useLeague();
  if (!league) return <LoadingScreen title="Table" />;
  const table = route.params && league.tables.get(route.params.tableId);
  return (
    <TableEditor
      table={table}
      otherTables={listActiveTables(league).filter((other) => other !== table)}
    />
  );
}
