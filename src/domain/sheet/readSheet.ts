import { UserFacingError } from '../errors';
import { mapInSlices } from '../scheduling';
import { getCell, isRowPerPlayer, listMissingColumns } from './columns';
import { inferDateOrder } from './dates';
import { createGameRowParser, findDeclaredWinner, findUnscoredTeam } from './gameRows';
import { createGameParser } from './parseGame';
import { groupRowsByGame, parsePlayerRows, type RowGroup } from './playerRows';
import type { DateOrder, SheetOptions, SheetQuestion, SheetReading, Worksheet } from './types';

function listLayoutQuestions(
  { headers }: Worksheet,
  { columns, winnerScore }: SheetOptions,
): SheetQuestion[] {
  const unscoredTeam = findUnscoredTeam(columns);
  const lacksLoserScore = unscoredTeam && unscoredTeam !== findDeclaredWinner(headers, columns);
  const missing = [
    ...listMissingColumns(columns),
    ...(lacksLoserScore ? ['the losers’ score'] : []),
  ];
  if (missing.length > 0) {
    return [
      {
        option: 'columns',
        message: `Which columns hold ${missing.join(' and ')}?`,
        isAnswered: false,
      },
    ];
  }
  if (!unscoredTeam) return [];
  const message = 'The sheet has only the losers’ score. What did the winners score?';
  return [{ option: 'winnerScore', message, isAnswered: winnerScore !== undefined }];
}

async function parseRows(
  { headers, rows }: Worksheet,
  options: SheetOptions,
  dateOrder: DateOrder,
) {
  const { columns } = options;
  const parseGame = createGameParser(columns, dateOrder);
  const parseGameRow = createGameRowParser(headers, options);
  const hasPlayerRows = isRowPerPlayer(columns);
  const groups = hasPlayerRows
    ? groupRowsByGame(rows, columns)
    : rows.map((row): RowGroup => [row]);

  const outcomes = await mapInSlices(groups, (group) => {
    const [row] = group;
    try {
      return {
        game: parseGame(row, () =>
          hasPlayerRows ? parsePlayerRows(group, columns) : parseGameRow(row),
        ),
      };
    } catch (error) {
      if (!(error instanceof UserFacingError)) throw error;
      return { problems: group.map(({ line }) => ({ line, reason: error.message })) };
    }
  });
  return {
    games: outcomes.flatMap((outcome) => outcome.game ?? []),
    problems: outcomes.flatMap((outcome) => outcome.problems ?? []),
  };
}

export async function readSheet(
  worksheet: Worksheet,
  options: SheetOptions,
): Promise<SheetReading> {
  const questions = listLayoutQuestions(worksheet, options);
  const inferred = await inferDateOrder(
    worksheet.rows.map((row) => getCell(row, options.columns.date)),
  );
  const dateOrder = options.dateOrder ?? ('order' in inferred ? inferred.order : undefined);
  if ('ambiguousCell' in inferred) {
    const message = `In a date such as ${inferred.ambiguousCell}, what comes first?`;
    questions.push({ option: 'dateOrder', message, isAnswered: dateOrder !== undefined });
  }
  if (!dateOrder || questions.some((question) => !question.isAnswered)) {
    return { questions, games: [], problems: [] };
  }
  return { questions, ...(await parseRows(worksheet, options, dateOrder)) };
}
