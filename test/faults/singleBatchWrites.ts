import { enterResult } from '../../src/db/games/enterResult';
import { fetchLog } from '../../src/db/games/gameReads';
import * as games from '../../src/db/games/gameWrites';
import * as revisions from '../../src/db/games/revisionWrites';
import * as throws from '../../src/db/games/throwWrites';
import * as players from '../../src/db/players/playerWrites';
import { updatePreferences } from '../../src/db/preferences';
import type { Store } from '../../src/db/store';
import { deleteTable, saveTable } from '../../src/db/tables/tableWrites';
import * as tournaments from '../../src/db/tournaments/tournamentWrites';
import { DEFAULT_RULES } from '../../src/domain/game/rules';
import { raceTo } from '../support/gameScript';
import {
  acceptWarnings,
  findOrAddPlayer,
  storeFinishedGame,
  storeGame,
  storeLineup,
  storeThrows,
} from '../support/storeScript';
import { findMatch, storeMatchWin, storeTournament } from '../support/tournamentScript';

const TABLE = { name: 'Garage', photo: Uint8Array.of(1), isPhotoRotated: false };
const SCORE = { A: 2, B: 7 };

export async function prepareWriteTargets(store: Store) {
  await storeTournament(store);
  const forfeited = await findMatch(store, 'Ben vs Cy');
  await tournaments.forfeitMatch(store, forfeited, 'B');
  const targets = {
    forfeited,
    resultId: await storeMatchWin(store, 'Ava vs Di'),
    match: await findMatch(store, 'Ava vs Ben'),
    lineup: await storeLineup(store, 'Ava vs Ben'),
    playerId: await findOrAddPlayer(store, 'Eli'),
    tableId: (await saveTable(store, TABLE)).id,
    finishedId: await storeFinishedGame(store),
    wonId: await storeGame(store, 'Ava point', { rules: { ...raceTo(1), redemption: true } }),
    liveId: await storeGame(store, 'Ava point, Ben miss, Cy point'),
  };
  await throws.undoThrow(store, targets.liveId);
  return { ...targets, actionId: (await fetchLog(store.database, targets.liveId))[0]?.id ?? '' };
}

type Write = (
  store: Store,
  targets: Awaited<ReturnType<typeof prepareWriteTargets>>,
) => Promise<unknown>;

export const SINGLE_BATCH_WRITES: Record<string, Write> = {
  startGame: (store) => storeGame(store),
  recordThrow: (store, { liveId }) => storeThrows(store, liveId, 'Di point'),
  undoThrow: (store, { liveId }) => throws.undoThrow(store, liveId),
  redoThrow: (store, { liveId }) => throws.redoThrow(store, liveId),
  confirmWin: (store, { wonId }) => games.confirmWin(store, wonId),
  keepPlaying: (store, { wonId }) => games.keepPlaying(store, wonId),
  editRules: (store, { liveId }) =>
    games.editRules(store, liveId, { ...DEFAULT_RULES, scoreLimit: 11 }),
  replaceTable: (store, { liveId, tableId }) => games.replaceTable(store, liveId, tableId),
  replacePlayer: async (store, { liveId, playerId }) =>
    games.replacePlayer(store, liveId, await findOrAddPlayer(store, 'Ava'), playerId),
  correctLog: (store, { liveId, actionId }) =>
    revisions.correctLog(store, liveId, { operation: 'remove', actionId }, acceptWarnings),
  correctScore: (store, { resultId }) =>
    revisions.correctScore(store, resultId, SCORE, acceptWarnings),
  abandonGame: (store, { liveId }) => revisions.abandonGame(store, liveId, acceptWarnings),
  reopenGame: (store, { finishedId }) => revisions.reopenGame(store, finishedId, acceptWarnings),
  deleteGame: (store, { resultId }) => revisions.deleteGame(store, resultId, acceptWarnings),
  enterResult: (store, { lineup }) =>
    enterResult(store, { lineup, score: SCORE, tableId: null, startedAt: null }),
  addPlayer: (store) => players.addPlayer(store, 'Flo'),
  renamePlayer: (store, { playerId }) => players.renamePlayer(store, playerId, 'Flo'),
  deletePlayer: (store, { playerId }) => players.deletePlayer(store, playerId, acceptWarnings),
  saveTable: (store, { tableId }) =>
    saveTable(store, { ...TABLE, photo: Uint8Array.of(2) }, tableId),
  deleteTable: (store, { tableId }) => deleteTable(store, tableId),
  createTournament: (store) => storeTournament(store),
  startMatch: (store, { match }) => tournaments.startMatch(store, match),
  enterMatchResult: (store, { match }) => tournaments.enterMatchResult(store, match, SCORE),
  forfeitMatch: (store, { match }) => tournaments.forfeitMatch(store, match, 'A'),
  revokeForfeit: (store, { forfeited }) =>
    tournaments.revokeForfeit(store, forfeited, acceptWarnings),
  deleteTournament: (store, { match }) =>
    tournaments.deleteTournament(store, match.tournamentId, acceptWarnings),
  updatePreferences: (store) => updatePreferences(store, { isScoreSpoken: true }),
};
