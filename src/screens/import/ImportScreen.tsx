import { useState } from 'react';
import { decodeSheetFile } from '../../domain/sheet/decodeSheet';
import { SHEET_SIZE_LIMIT } from '../../domain/sheet/limits';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { usePickFile } from '../shared/usePickFile';
import { ImportEditor, type SheetFile } from './ImportEditor';
import { ImportHistory } from './ImportHistory';

export function ImportScreen() {
  const [file, setFile] = useState<SheetFile>();
  const pickSheet = usePickFile(SHEET_SIZE_LIMIT, async ({ name, bytes }) => {
    setFile({ name, worksheets: await decodeSheetFile(bytes) });
  });
  if (file) return <ImportEditor file={file} />;
  return (
    <Screen
      title="Import"
      footer={<Button label="Choose a sheet" variant="primary" onPress={pickSheet} />}
    >
      <ImportHistory />
    </Screen>
  );
}
