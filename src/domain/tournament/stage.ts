import { BracketsManager, helpers } from 'brackets-manager';
import { InMemoryDatabase } from 'brackets-memory-db';
import type { InputStage, Match } from 'brackets-model';
import { range } from 'es-toolkit';
import type { ByTeam, Team } from '../game/teams';
import type { TournamentFormat } from './types';

// The only file that knows brackets-manager. Stored links hold its match ids, so its version is pinned.

export interface StageMatch {
  readonly id: number;
  /** 0 is the main bracket. Double elimination adds 1 for the losers and 2 for the grand final. */
  readonly groupIndex: number;
  readonly roundId: number;
  /** Null for an entrant who is not yet known, or for a bye. */
  readonly entrantIndexes: ByTeam<number | null>;
  /** The sides that will never have an entrant. */
  readonly byes: ByTeam<boolean>;
}

function describeStage(
  format: TournamentFormat,
  entrantCount: number,
): Pick<InputStage, 'type' | 'settings'> & { size: number } {
  const size = helpers.getNearestPowerOfTwo(entrantCount);
  switch (format) {
    case 'singleElimination':
      return { type: 'single_elimination', size };
    case 'doubleElimination':
      // The library omits the losers' bracket below a size of four.
      return {
        type: 'double_elimination',
        size: Math.max(size, 4),
        settings: { grandFinal: 'double' },
      };
    case 'roundRobin':
      return { type: 'round_robin', size: entrantCount, settings: { groupCount: 1 } };
  }
}

function convertMatch({ id, group_id, round_id, opponent1, opponent2 }: Match): StageMatch {
  return {
    id: Number(id),
    groupIndex: Number(group_id),
    roundId: Number(round_id),
    // Participants get consecutive ids in seed order, so an id is an entrant index.
    entrantIndexes: {
      A: (opponent1?.id ?? null) as number | null,
      B: (opponent2?.id ?? null) as number | null,
    },
    byes: { A: opponent1 === null, B: opponent2 === null },
  };
}

export async function createStage(format: TournamentFormat, entrantCount: number) {
  const manager = new BracketsManager(new InMemoryDatabase());
  const { size, ...stage } = describeStage(format, entrantCount);
  const seeding = range(size).map((index) => (index < entrantCount ? `Seed ${index + 1}` : null));
  await manager.create.stage({ ...stage, tournamentId: 0, name: format, seeding });

  return {
    async findMatch(id: number): Promise<StageMatch | null> {
      const match = await manager.storage.select('match', id);
      return match && convertMatch(match);
    },
    async listMatches(): Promise<StageMatch[]> {
      return ((await manager.storage.select('match')) ?? []).map(convertMatch);
    },
    async advanceWinner(id: number, winner: Team): Promise<void> {
      // No round-robin pairing depends on a result.
      if (format === 'roundRobin') return;
      await manager.update.match({
        id,
        [winner === 'A' ? 'opponent1' : 'opponent2']: { result: 'win' },
      });
    },
  };
}
