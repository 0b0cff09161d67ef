import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { UserFacingError } from '../../src/domain/errors';
import { assertWithinLimit } from '../../src/domain/files';
import { decodeSheetFile } from '../../src/domain/sheet/decodeSheet';
import { SHEET_SIZE_LIMIT } from '../../src/domain/sheet/limits';
import { sortIntoPlayingOrder } from '../../src/domain/sheet/playingOrder';
import { readSheet } from '../../src/domain/sheet/readSheet';
import { buildSheetOptions, FLAG_HINTS, parseCommandLine } from './options';
import { predictResults } from './predictResults';

async function printGames(): Promise<void> {
  const { filePath, flags } = parseCommandLine();
  // npm runs scripts in the project root, and records the caller's directory in INIT_CWD.
  const absolutePath = path.resolve(process.env.INIT_CWD ?? '', filePath);
  assertWithinLimit((await stat(absolutePath)).size, SHEET_SIZE_LIMIT);
  const worksheets = await decodeSheetFile(await readFile(absolutePath));
  const sheetNames = worksheets.map(({ name }) => name).join(', ');
  const worksheet = worksheets.find(({ name }) => name === (flags.sheet ?? name));
  if (!worksheet)
    throw new UserFacingError(`--sheet: the file has ${sheetNames || 'no worksheets'}`);
  if (worksheets.length > 1)
    console.error(`Reading ${worksheet.name} of ${sheetNames}. Choose with --sheet NAME.`);

  const { questions, games, problems } = await readSheet(
    worksheet,
    buildSheetOptions(worksheet, flags),
  );
  const prompts = questions
    .filter(({ isAnswered }) => !isAnswered)
    .map(({ option, message }) => `${message} Pass ${FLAG_HINTS[option]}.`);
  if (prompts.length > 0) throw new UserFacingError(prompts.join('\n'));
  for (const { line, reason } of problems) console.error(`Line ${line}: ${reason}`);
  if (games.length === 0) throw new UserFacingError('No games could be read.');

  const orderedGames = sortIntoPlayingOrder(games);
  const chances = predictResults(
    orderedGames.map(({ names, score }) => ({ lineup: names, score })),
  );
  const chancesByLine = new Map(orderedGames.map(({ line }, index) => [line, chances[index]]));
  for (const { line, date, names, score } of games) {
    console.log(
      JSON.stringify({
        date,
        teamA: names.A,
        teamB: names.B,
        scoreA: score.A,
        scoreB: score.B,
        chanceA: Number(chancesByLine.get(line)?.toPrecision(12)),
      }),
    );
  }
}

printGames().catch((error: unknown) => {
  const isExpected =
    error instanceof UserFacingError || (error instanceof Error && 'syscall' in error);
  console.error(isExpected ? error.message : error);
  process.exitCode = 1;
});
