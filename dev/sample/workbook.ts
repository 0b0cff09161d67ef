import { strToU8, zipSync } from 'fflate';

type CellValue = string | number | Date;

const DAYS_FROM_SERIAL_EPOCH_TO_1970 = 25569;

function buildCellXml(value: CellValue, address: string): string {
  if (value instanceof Date)
    return `<c r="${address}" s="1"><v>${value.getTime() / 86_400_000 + DAYS_FROM_SERIAL_EPOCH_TO_1970}</v></c>`;
  if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
  return `<c r="${address}" t="inlineStr"><is><t>${value.replaceAll('&', '&amp;')}</t></is></c>`;
}

function buildSheetXml(rows: CellValue[][]): string {
  const rowElements = rows.map((cells, row) => {
    const cellElements = cells.map((value, column) =>
      buildCellXml(value, `${String.fromCharCode(65 + column)}${row + 1}`),
    );
    return `<row r="${row + 1}">${cellElements.join('')}</row>`;
  });
  return `<worksheet><sheetData>${rowElements.join('')}</sheetData></worksheet>`;
}

export function buildWorkbook(sheets: Record<string, CellValue[][]>): Uint8Array {
  const names = Object.keys(sheets);
  const relationships = [
    ...names.map((name) => [name, 'worksheet', `worksheets/${name}.xml`]),
    ['styles', 'styles', 'styles.xml'],
  ].map(
    ([id = '', type = '', target = '']) =>
      `<Relationship Id="${id}" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/${type}" Target="${target}"/>`,
  );
  return zipSync({
    'xl/workbook.xml': strToU8(
      `<workbook><sheets>${names.map((name) => `<sheet name="${name}" r:id="${name}"/>`).join('')}</sheets></workbook>`,
    ),
    'xl/_rels/workbook.xml.rels': strToU8(
      `<Relationships>${relationships.join('')}</Relationships>`,
    ),
    'xl/styles.xml': strToU8(
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    ),
    ...Object.fromEntries(
      Object.entries(sheets).map(([name, rows]) => [
        `xl/worksheets/${name}.xml`,
        strToU8(buildSheetXml(rows)),
      ]),
    ),
  });
}
