import { deburr, lowerCase } from 'es-toolkit';
import type { Team } from '../game/teams';

const WORDS_BY_CONCEPT = {
  date: 'date day when played timestamp datetime datum fecha data',
  table: 'table venue location tisch mesa',
  status: 'status',
  id: 'id',
  game: 'game match spiel partido',
  score: 'score scores points pts goals result results punkte puntos ergebnis resultado resultat',
  player: 'player p name partner teammate spieler jugador joueur',
  team: 'team t side pair duo players names mannschaft equipo equipe',
  winner: 'winner winners winning win won w sieger gewinner ganador gagnant',
  loser: 'loser losers losing lose loss lost l verlierer perdedor perdant',
  sideA: 'a home red heim local',
  sideB: 'b away visitor visitors blue opponent opponents opp gast visitante',
  first: '1 one',
  second: '2 two',
  later: '3 4 5 6 three four',
  filler: 's of the on final total no nr number',
};

type Concept = keyof typeof WORDS_BY_CONCEPT;

const CONCEPTS_BY_WORD = new Map(
  Object.entries(WORDS_BY_CONCEPT).flatMap(([concept, words]) =>
    words.split(' ').map((word) => [word, concept as Concept] as const),
  ),
);

/** In order of precedence: "Team score" is a score, and "Game date" is a date. */
const SUBJECTS = ['score', 'date', 'table', 'status', 'player', 'team', 'game', 'id'] as const;

export interface HeaderMeaning {
  readonly subject: (typeof SUBJECTS)[number];
  readonly side: Team | undefined;
  /** The header ends in a 2, as in "Team 1 Player 2". */
  readonly isSecond: boolean;
  /** The header says that its side won or lost. Winners are Team A. */
  readonly statesOutcome: boolean;
}

const NOTE_PATTERN = /[([](?!(?:\w|home|away)[)\]]).*?[)\]]/gi;
/** Known words that were typed without a separator, as in "teamascore". */
const COMPOUND_PATTERN = /^(team|player|score|home|away|winner|loser)([ab])?(score|player|team)?$/;

function listConcepts(header: string): (Concept | undefined)[] {
  const words = lowerCase(deburr(header).replace(NOTE_PATTERN, '')).split(' ');
  return words
    .flatMap((word) => COMPOUND_PATTERN.exec(word)?.slice(1) ?? word)
    .filter(Boolean)
    .map((word) => CONCEPTS_BY_WORD.get(word));
}

function findSide(
  concepts: readonly (Concept | undefined)[],
  subject: HeaderMeaning['subject'] | undefined,
): Team | undefined {
  if (concepts.includes('winner') || concepts.includes('sideA')) return 'A';
  if (concepts.includes('loser') || concepts.includes('sideB')) return 'B';
  // A number names a side in "Team 1" and "Score 1", and a partner in "Player 1".
  const ordinal = concepts.find(
    (concept, index) =>
      (concept === 'first' || concept === 'second') &&
      (subject === 'score' || concepts[index - 1] === 'team'),
  );
  return ordinal && (ordinal === 'first' ? 'A' : 'B');
}

/** Returns undefined if any word is unknown, so that "Team A sinks" is not taken for a team. */
export function interpretHeader(header: string): HeaderMeaning | undefined {
  const concepts = listConcepts(header);
  if (concepts.includes(undefined)) return undefined;
  const namedSubject = SUBJECTS.find((candidate) => concepts.includes(candidate));
  const side = findSide(concepts, namedSubject);
  if (!namedSubject && !side) return undefined;

  const isNumbered = concepts.some(
    (concept) => concept === 'first' || concept === 'second' || concept === 'later',
  );
  const isIndividualScore =
    namedSubject === 'score' && concepts.includes('player') && concepts.includes('team');
  if (isIndividualScore) return undefined;
  return {
    subject: namedSubject ?? (isNumbered ? 'player' : 'team'),
    side,
    isSecond: concepts.at(-1) === 'second',
    statesOutcome: concepts.includes('winner') || concepts.includes('loser'),
  };
}
