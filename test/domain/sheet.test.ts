import { zipSync } from 'fflate';
import { buildWorkbook } from '../../dev/sample/workbook';
import { isDateCell, parseDateCell } from '../../src/domain/sheet/dates';
import type { SheetOptions } from '../../src/domain/sheet/types';
import { describeSheetGame, readSheetContent } from '../support/sheets';

const HEADER = 'Date,Team A,Team B,Result';
const CLEAN_SHEET = `${HEADER}\n2025-08-23,Noé & Pia,Raj & Sol,7-4\n`;
const EXPECTED_GAME = '2025-08-23 Noé & Pia 7-4 Raj & Sol';

async function readGames(content: string | Uint8Array, options?: Partial<SheetOptions>) {
  return (await readSheetContent(content, options)).games.map(describeSheetGame);
}

async function listOpenQuestions(content: string) {
  const { questions } = await readSheetContent(content);
  return questions.filter(({ isAnswered }) => !isAnswered).map(({ option }) => option);
}

describe('the same game is read from', () => {
  test.each([
    ['a column per player', 'Date,A1,A2,Score A,B1,B2,Score B\n2025-08-23,Noé,Pia,7,Raj,Sol,4'],
    [
      'columns in reverse',
      'score_b,score_a,team_b_player_2,team_b_player_1,team_a_player_2,team_a_player_1,date\n4,7,Sol,Raj,Pia,Noé,2025-08-23',
    ],
    [
      'camel-case headers',
      'Date,TeamA,TeamB,TeamAScore,TeamBScore\n2025-08-23,Noé/Pia,Raj/Sol,7,4',
    ],
    [
      'numbered players',
      'When,Player 1,Player 2,Player 3,Player 4,Score 1,Score 2\n2025-08-23,Noé,Pia,Raj,Sol,7,4',
    ],
    [
      'a player and opponents',
      'Date,Player,Partner,Opponent 1,Opponent 2,Score,Opp score\n2025-08-23,Noé,Pia,Raj,Sol,7,4',
    ],
    ['winners and losers', 'Date,Winners,Losers,Score\n2025-08-23,Noé and Pia,"Raj, Sol",7 to 4'],
    [
      'a redundant winner column',
      'Date,Home,Score,Away,Score,Winner,Home sinks\n2025-08-23,Noé+Pia,7,Raj+Sol,4,Home,1',
    ],
    [
      'a row per player',
      'Date,Match,Side,Name,Score\n2025-08-23,1,Red,Noé,7\n,,,Pia,\n,,Blue,Raj,4\n,,,Sol,',
    ],
    [
      'a winner column and a result with the winners’ score first',
      'Date,Team 1,Team 2,Winner,Score\n2025-08-23,Noé & Pia,Raj & Sol,Pia & Noé,4-7',
    ],
    ['partner columns', 'Date,Winner,Partner,Loser,Partner,Score\n2025-08-23,Noé,Pia,Raj,Sol,7-4'],
    [
      'numbered partners',
      'Date,Player 1,Player 2,Partner 1,Partner 2,Final\n2025-08-23,Noé,Raj,Pia,Sol,7-4',
    ],
    [
      'an opponent’s partner',
      'Date,Player,Partner,Opponent,Opponent partner,W/L,Score\n2025-08-23,Noé,Pia,Raj,Sol,W,7-4',
    ],
    ['merged headers', 'Date,Winners,,Losers,,Score\n2025-08-23,Noé,Pia,Raj,Sol,7-4'],
    [
      'lettered partners',
      'Date,Team 1 Player A,Team 1 Player B,Team 2 Player A,Team 2 Player B,Score\n2025-08-23,Noé,Pia,Raj,Sol,7-4',
    ],
    [
      'a number before a letter',
      'Date,Player 1A,Player 1B,Player 2A,Player 2B,Score\n2025-08-23,Noé,Pia,Raj,Sol,7-4',
    ],
    [
      'sides in brackets',
      'Date,Player 1 (Red),Player 1 (Blue),Player 2 (Red),Player 2 (Blue),Score\n2025-08-23,Noé,Raj,Pia,Sol,7-4',
    ],
    [
      'individual points beside the result',
      'Date,P1,P2,P3,P4,P1 pts,P2 pts,P3 pts,P4 pts,Final score\n2025-08-23,Noé,Pia,Raj,Sol,2,5,3,1,7-4',
    ],
    [
      'team numbers',
      'Date,Team 1,Player 1,Player 2,Team 2,Player 3,Player 4,Score\n2025-08-23,3,Noé,Pia,5,Raj,Sol,7-4',
    ],
    [
      'league points beside the result',
      'Date,Home,Away,Score,Home pts,Away pts\n2025-08-23,Noé y Pia,Raj w/ Sol,7-4,3,0',
    ],
    ['both teams in one cell', 'Date,Match,Score\n2025-08-23,Noé & Pia vs. Raj & Sol,7-4'],
    ['a row per team', 'Date,Game,Team,Score\n2025-08-23,1,Noé & Pia,7\n2025-08-23,1,Raj & Sol,4'],
    [
      'mirrored rows',
      'Date,Game,Player 1,Player 2,Score,Opp score\n2025-08-23,1,Noé,Pia,7,4\n2025-08-23,1,Raj,Sol,4,7',
    ],
    [
      'a form’s responses',
      'Timestamp,Date played,Winners,Losers,Score\n2025-08-25 9:00,2025-08-23,Noé & Pia,Raj & Sol,7-4',
    ],
    [
      'a remark below a row per player',
      'Player,Date,Game,Team,Score\nNoé & Pia,2025-08-23,1,A,7\nRaj & Sol,2025-08-23,1,B,4\nSee you Friday',
    ],
    ['a title and empty rows', `Summer, so far\n\n${CLEAN_SHEET.replaceAll(',', ';')};;;\n`],
    ['tabs and CRLF', CLEAN_SHEET.replaceAll(',', '\t').replaceAll('\n', '\r\n')],
    [
      'spreadsheet number formats',
      'Date,Home,Away,Home score,Away score\n45892,Noé & Pia,Raj & Sol,7.00E+00,4.0',
    ],
    ['windows-1252', Buffer.from(CLEAN_SHEET, 'latin1')],
    ['UTF-16', Buffer.from(`\uFEFF${CLEAN_SHEET}`, 'utf16le')],
    [
      'the second worksheet of a workbook',
      buildWorkbook({
        Notes: [['Bring cups']],
        Games: [HEADER.split(','), [new Date('2025-08-23'), 'Noé & Pia', 'Raj & Sol', '7-4']],
      }),
    ],
  ])('%s', async (_, content) => {
    expect(await readGames(content)).toEqual([EXPECTED_GAME]);
  });
});

test.each(['Raj', 'Away', 'Team 2', 'B wins', 'L'])(
  'a winner of "%s" gives Team B the winning score',
  async (winner) => {
    expect(
      await readGames(`Home,Away,Winner,Winning score,Losing score\nPia,Raj,${winner},7,4`),
    ).toEqual(['undated Pia 4-7 Raj']);
  },
);

describe('dates', () => {
  test.each([
    '2025/8/23',
    '2025-08-23T23:30:00Z',
    '20250823',
    '23.08.25',
    '23/8/2025 9:15 PM',
    'Sat, August 23rd, 2025',
    '23-Aug-25',
    'Sa 23.08.2025',
    '23/8/2025 (Sat)',
    '23 août 2025',
  ])('%s is 23 August', (cell) => {
    expect(parseDateCell(cell).dayFirst).toBe('2025-08-23');
  });

  test.each(['2025-02-30', '23 August', 'soon', '1/2/3'])('%s is no date', (cell) => {
    expect(isDateCell(cell)).toBe(false);
  });

  test('a later row settles the order of day and month', async () => {
    expect(await readGames(`${HEADER}\n3/4/2025,Pia,Raj,7-4\n3/15/2025,Pia,Raj,7-4`)).toEqual([
      '2025-03-04 Pia 7-4 Raj',
      '2025-03-15 Pia 7-4 Raj',
    ]);
  });
});

describe('questions', () => {
  const losersOnly = 'Winner,Loser,Losing score\nPia,Raj,4';

  test.each([
    ['dateOrder', `${HEADER}\n3/4/2025,Pia,Raj,7-4`],
    ['dateOrder', `${HEADER}\n13/4/2025,Pia,Raj,7-4\n4/13/2025,Pia,Raj,7-4`],
    ['dateOrder', `${HEADER}\n25-08-23,Pia,Raj,7-4`],
    ['winnerScore', losersOnly],
    ['columns', 'Game,Team,Player,Points\n1,A,Noé,3\n1,A,Pia,4\n1,B,Raj,2\n1,B,Sol,2'],
    ['columns', 'Winner,Wingman,Loser,Sidekick,Score\nNoé,Pia,Raj,Sol,7-4\nPia,Raj,Sol,Noé,7-1'],
    ['columns', 'Us,Them,Ours,Theirs\nPia,Raj,7,4'],
    ['columns', 'Pia,Raj,7,4'],
    ['columns', 'A1,A2,A3,B1,B2,B3,Result\nNoé,Pia,Tam,Raj,Sol,Uma,7-4'],
  ])('asks for %s in %j', async (option, content) => {
    expect(await listOpenQuestions(content)).toEqual([option]);
  });

  test('the winners’ score completes a sheet of losers’ scores', async () => {
    expect(await readGames(losersOnly, { winnerScore: 11 })).toEqual(['undated Pia 11-4 Raj']);
  });

  test('assigned columns read a sheet with no header from its first row', async () => {
    expect(
      await readGames('Pia,Raj,7,4', { columns: { a1: 0, b1: 1, scoreA: 2, scoreB: 3 } }),
    ).toEqual(['undated Pia 7-4 Raj']);
  });
});

describe('unusable rows', () => {
  test.each([
    [',Pia,PIA & Raj,7-4', 'Pia is on both teams'],
    [',Pia,Raj,7-7', 'A game cannot end in a tie'],
    [',Pia,,7-4', 'Team B has no players'],
    [',Pia/Sol/Noé,Raj,7-4', 'Team A has more than two players'],
    [',Pia,Raj,4-Jul', expect.stringContaining('turned this result into a date') as string],
    [',Pia,N/A,7-4', 'Team B has no players'],
    ['Friday,Pia,Raj,7-4', '“Friday” is not a date with a day, month and year'],
  ])('"%s" is reported with its line', async (row, reason) => {
    expect((await readSheetContent(`${CLEAN_SHEET}\n${row}\n,Pia,Raj,7-4`)).problems).toEqual([
      { line: 4, reason },
    ]);
  });

  test('a winner with the lower of two sided scores is reported', async () => {
    const { problems } = await readSheetContent(
      'Home,Away,Home score,Away score,Winner\nPia,Raj,7,4,Raj',
    );
    expect(problems).toEqual([{ line: 2, reason: 'The winner “Raj” has the lower score' }]);
  });

  test('a typo in one player’s row does not turn doubles into one against two', async () => {
    expect(
      await readGames('Game,Team,Player,Score\n11,A,Noé,7\n1,A,Pia,7\n1,B,Raj,4\n1,B,Sol,4'),
    ).toEqual([]);
  });
});

describe('rejected files', () => {
  test.each([
    ['no results in it', ''],
    ['Line 3 has a stray quotation mark', `${CLEAN_SHEET},"Pia,Raj,7-4\n,Pia,Raj,7-4`],
    ['not a CSV, TSV or .xlsx file', new Uint8Array(64)],
    ['limit for a results sheet is 10 MB', new Uint8Array(10_000_001)],
    ['not an .xlsx workbook', zipSync({ 'notes.txt': new Uint8Array(1) })],
    [
      'limit for an unpacked workbook is 50 MB',
      zipSync({ 'xl/workbook.xml': new Uint8Array(50_000_001) }, { level: 1 }),
    ],
  ])('%s', async (message, content) => {
    await expect(readSheetContent(content)).rejects.toThrow(message);
  });
});
