import * as fc from 'fast-check';
import { strToU8 } from 'fflate';
import { mergePlayers } from '../../src/db/players/mergePlayers';
import { exportSheet, type ExportSubject } from '../../src/db/sheets/exportSheet';
import { importSheet } from '../../src/db/sheets/importSheet';
import { revertImport } from '../../src/db/sheets/revertImport';
import type { Store } from '../../src/db/store';
import { planImport } from '../../src/domain/sheet/planImport';
import {
  captureLeague,
  copyLeague,
  describeStoredResults,
  listIntegrityViolations,
} from '../support/leagueState';
import { createMutationArbitrary, ignoreRefusal } from '../support/mutations';
import { importContent, readSheetContent } from '../support/sheets';
import { findOrAddPlayer, storeFinishedGame, storeGame } from '../support/storeScript';
import { openMemoryStore, STORE_VARIANTS } from '../support/testStore';

const SHEET = 'Home,Away,Result\nMark,Pia,7-4\nMark,Pia,7-4\nPia,Marc,7-1\n';

describe.each(STORE_VARIANTS)('sheets on $adapterName', ({ openTestStore }) => {
  let store: Store;
  beforeEach(async () => {
    store = await openTestStore();
  });

  const exportBytes = async (subject: ExportSubject) =>
    Buffer.concat((await exportSheet(store, subject)).chunks);
  const exportLines = async (subject: ExportSubject) =>
    (await exportBytes(subject)).toString().split('\r\n');

  test('identical rows are separate games, in the sheet’s order', async () => {
    await importContent(store, SHEET);
    expect(await describeStoredResults(store)).toEqual([
      'Mark 7–4 Pia',
      'Mark 7–4 Pia',
      'Pia 7–1 Marc',
    ]);
  });

  test('a sheet that has grown adds only its new games, after the old ones', async () => {
    await importContent(store, SHEET);
    await importContent(store, `${SHEET}Mark,Pia,7-4`);
    expect((await describeStoredResults(store)).slice(2)).toEqual(['Pia 7–1 Marc', 'Mark 7–4 Pia']);
  });

  test('a sheet adds nothing after its players were merged', async () => {
    await importContent(store, SHEET);
    await mergePlayers(
      store,
      await findOrAddPlayer(store, 'Marc'),
      await findOrAddPlayer(store, 'Mark'),
    );
    expect(await importContent(store, SHEET)).toBe(0);
  });

  test('a merged name in a new row means the kept player', async () => {
    await importContent(store, SHEET);
    await mergePlayers(
      store,
      await findOrAddPlayer(store, 'Marc'),
      await findOrAddPlayer(store, 'Mark'),
    );
    await importContent(store, `${SHEET}Marc,Pia,7-0`);
    expect((await describeStoredResults(store)).at(-1)).toBe('Mark 7–0 Pia');
  });

  test('another undated sheet keeps a result that happens to repeat, once', async () => {
    const otherSheet = 'Home,Away,Result\nRaj,Pia,7-0\nMark,Pia,7-4\nRaj,Mark,7-5';
    await importContent(store, SHEET);
    expect([
      await importContent(store, otherSheet),
      await importContent(store, otherSheet),
    ]).toEqual([3, 0]);
  });

  test('reverting a sheet and then its longer version leaves no players', async () => {
    await importContent(store, SHEET);
    await importContent(store, `${SHEET}Mark,Pia,7-0`);
    for (const importId of (await store.leagueCache.loadLeague()).imports.keys())
      await revertImport(store, importId);
    expect((await captureLeague(store)).players).toEqual([]);
  });

  test('two phones that imported one sheet combine without duplicates', async () => {
    const otherPhone = await openTestStore('other');
    await Promise.all([importContent(store, SHEET), importContent(otherPhone, SHEET)]);
    await copyLeague(otherPhone, store);
    expect(await describeStoredResults(store)).toHaveLength(3);
  });

  test('a newest-first sheet is stored in playing order', async () => {
    await importContent(
      store,
      'Date,Home,Away,Result\n2025-05-02,Pia,Raj,7-3\n2025-05-02,Pia,Raj,7-2\n2025-05-01,Pia,Raj,7-1',
    );
    expect(await describeStoredResults(store)).toEqual([
      'Pia 7–1 Raj',
      'Pia 7–2 Raj',
      'Pia 7–3 Raj',
    ]);
  });

  test('the preview flags near-duplicate names', async () => {
    const plan = await planImport(
      await store.leagueCache.loadLeague(),
      (await readSheetContent(SHEET)).games,
    );
    expect(plan.similarNames).toEqual([{ name: 'Marc', similarTo: 'Mark' }]);
  });

  test('an alias imports a misspelled name as the other player', async () => {
    await importSheet(store, {
      fileName: '',
      games: (await readSheetContent(SHEET)).games,
      aliases: new Map([['Marc', 'Mark']]),
    });
    expect((await describeStoredResults(store)).at(-1)).toBe('Pia 7–1 Mark');
  });

  test('reverting an import restores the league as it was', async () => {
    await storeGame(store, '', { lineup: 'Pia vs Raj' });
    const before = await captureLeague(store);
    await importContent(store, 'Home,Away,Result,Table\nMark,Pia,7-4,Porch');
    const [importId = ''] = (await store.leagueCache.loadLeague()).imports.keys();
    await revertImport(store, importId);
    expect(await captureLeague(store)).toEqual(before);
  });

  describe('export', () => {
    beforeEach(async () => {
      await storeFinishedGame(store, 'Zoë miss, =1+1 point', {
        lineup: `=1+1 & Zoë vs "Jo", Jr/Sr & '@home`,
      });
      await storeGame(store, 'Ava point');
    });

    test('finished games import on another phone with the same names and results', async () => {
      const otherPhone = await openTestStore('other');
      await importContent(otherPhone, await exportBytes('games'));
      expect(await describeStoredResults(otherPhone)).toEqual([
        `=1+1 & Zoë 1–0 "Jo", Jr/Sr & '@home`,
      ]);
    });

    test('the games file adds nothing on the phone that wrote it', async () => {
      expect(await importContent(store, await exportBytes('games'))).toBe(0);
    });

    test.each(['games', 'throws', 'players'] as const)(
      'the %s file keeps a formula as text',
      async (subject) => {
        expect((await exportBytes(subject)).toString()).toContain(`"'=1+1"`);
      },
    );

    test('an exported row whose score was edited is reported', async () => {
      const { games } = await readSheetContent(
        (await exportBytes('games')).toString().replace('1,0,Finished', '0,1,Finished'),
      );
      const { problems } = await planImport(await store.leagueCache.loadLeague(), games);
      expect(problems[0]?.reason).toContain('has this game with another score');
    });

    test('a file starts with a byte order mark', async () => {
      expect((await exportBytes('games')).toString('hex', 0, 3)).toBe('efbbbf');
    });

    test('the throws file has the running score', async () => {
      expect((await exportLines('throws'))[2]).toMatch(
        /,2,2026-06-13 19:00:\d\d,A,"'=1\+1",Point,,1,0$/,
      );
    });

    test('the players file leaves an undefined rate empty', async () => {
      expect(await exportLines('players')).toContainEqual(
        expect.stringMatching(/^Zoë,50.0,1,1,100%,1,0%,0,0.0,0,,/),
      );
    });
  });
});

test('a mutated sheet never crashes or leaves part of a game', () => {
  const original = strToU8(
    'Date,Game,Team,Player,Score\n14/6/2025,1,A,Ava,7\n,1,A,Ben,7\n,1,B,"Cy",4\n,1,B,Zoë,4\n,2,A,Ava,7\n,2,B,Cy,9',
  );
  return fc.assert(
    fc.asyncProperty(
      fc.oneof(createMutationArbitrary(original), createMutationArbitrary(strToU8(SHEET))),
      async (mutated) => {
        const store = await openMemoryStore();
        await importContent(store, mutated).catch(ignoreRefusal);
        expect(await listIntegrityViolations(store)).toEqual([]);
      },
    ),
    { numRuns: 200 },
  );
});
