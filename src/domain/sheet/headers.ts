import { deburr, lowerCase } from 'es-toolkit';
import type { Team } from '../game/teams';

const WORDS_BY_CONCEPT = {
  date: 'date day when played datetime datum fecha data',
  timestamp: 'timestamp submitted',
  table: 'table venue location tisch mesa',
  status: 'status',
  id: 'id',
  game: 'game match spiel partido',
  score:
    'score scores points pts goals result results final punkte tore puntos ergebnis resultado resultat',
  player: 'player p name offense offence defense defence front back spieler jugador joueur',
  partner: 'partner teammate',
  team: 'team teams t side pair duo players names matchup mannschaft equipo equipe',
  winner: 'winner winners winning win wins won w sieger gewinner ganador gagnant',
  loser: 'loser losers losing lose loss lost l verlierer perdedor perdant',
  sideA: 'home red heim local',
  sideB: 'away visitor visitors blue opponent opponents opp gast visitante',
  letterA: 'a',
  letterB: 'b',
  first: '1 one',
  second: '2 two',
  later: '3 4 5 6 three four',
  filler: 's of the on who total no nr number',
};

type Concept = keyof typeof WORDS_BY_CONCEPT;

const CONCEPTS_BY_WORD = new Map(
  Object.entries(WORDS_BY_CONCEPT).flatMap(([concept, words]) =>
    words.split(' ').map((word) => [word, concept as Concept] as const),
  ),
);

/** In order of precedence: "Team score" is a score, and "Game date" is a date. */
const SUBJECTS = [
  'score',
  'timestamp',
  'date',
  'table',
  'status',
  'partner',
  'player',
  'team',
  'game',
  'id',
] as const;

const SIDES_BY_WORD: Partial<Record<Concept, Team>> = {
  winner: 'A',
  loser: 'B',
  sideA: 'A',
  sideB: 'B',
};
const SIDES_BY_LETTER: Partial<Record<Concept, Team>> = { letterA: 'A', letterB: 'B' };
const SIDES_BY_NUMBER: Partial<Record<Concept, Team>> = { first: 'A', second: 'B' };

const NOTE_PATTERN = /[([].*?[)\]]/g;
/** Known words that were typed without a separator, as in "teamascore". */
const COMPOUND_PATTERN = /^(team|player|score|home|away|winner|loser)([ab])?(score|player|team)?$/;

export interface HeaderMeaning {
  readonly subject: (typeof SUBJECTS)[number];
  readonly side: Team | undefined;
  /** The header ends in a 2, as in "Team 1 Player 2". */
  readonly isSecond: boolean;
  /** The header says that its side won or lost. Winners are Team A. */
  readonly statesOutcome: boolean;
  /** The header is about one player, as in "P1 points". */
  readonly isIndividual: boolean;
}

/** Returns undefined if any word is unknown, so that "Team A sinks" is not taken for a team. */
function parseConcepts(text: string): Concept[] | undefined {
  const words = lowerCase(deburr(text))
    .split(' ')
    .flatMap((word) => COMPOUND_PATTERN.exec(word)?.slice(1) ?? word);
  const concepts = words.filter(Boolean).map((word) => CONCEPTS_BY_WORD.get(word));
  return concepts.every((concept) => concept !== undefined) ? concepts : undefined;
}

function findSide(concepts: readonly Concept[]): Team | undefined {
  const findIn = (sides: Partial<Record<Concept, Team>>, candidates = concepts) =>
    candidates.map((concept) => sides[concept]).find(Boolean);
  const afterTeam = concepts.filter((_, index) => concepts[index - 1] === 'team');
  // In "Player 1A" either symbol could be the side, so the position of the column decides.
  const numberIndex = concepts.findIndex((concept) => SIDES_BY_NUMBER[concept]);
  return (
    findIn({ ...SIDES_BY_LETTER, ...SIDES_BY_NUMBER }, afterTeam) ??
    findIn({ sideA: 'A', sideB: 'B' }) ??
    findIn(
      { ...SIDES_BY_WORD, ...SIDES_BY_LETTER },
      concepts.filter(
        (concept, index) => SIDES_BY_WORD[concept] || numberIndex < 0 || index < numberIndex,
      ),
    ) ??
    (concepts.includes('score') ? findIn(SIDES_BY_NUMBER) : undefined)
  );
}

export function interpretHeader(header: string): HeaderMeaning | undefined {
  const concepts = parseConcepts(header) ?? parseConcepts(header.replace(NOTE_PATTERN, '')) ?? [];
  const namedSubject = SUBJECTS.find((candidate) => concepts.includes(candidate));
  const side = findSide(concepts);
  if (!namedSubject && !side) return undefined;

  const isNumbered = concepts.some((concept) => SIDES_BY_NUMBER[concept] || concept === 'later');
  return {
    subject: namedSubject ?? (isNumbered ? 'player' : 'team'),
    side,
    isSecond: concepts.at(-1) === 'second',
    statesOutcome: concepts.includes('winner') || concepts.includes('loser'),
    isIndividual: concepts.includes('player') || concepts.includes('partner'),
  };
}
