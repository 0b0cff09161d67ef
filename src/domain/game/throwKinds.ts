interface ThrowKindDefinition {
  readonly label: string;
  readonly pluralLabel: string;
  readonly description: string;
  readonly isValid: boolean;
  readonly isCatchChance: boolean;
  readonly scoresFor: 'thrower' | 'defenders' | null;
  readonly defaultPoints: number;
  /** The throw names one defender in `catcherId`, and is counted for that player. */
  readonly creditsDefender: boolean;
  /** The kind is available only in games whose rules assign it a value. */
  readonly isHouseRule: boolean;
}

/** Scoring, stats, the pad, the rules form, the timeline and the exports all read this table. */
const DEFINITIONS = {
  Point: {
    label: 'Point',
    pluralLabel: 'Points',
    description: 'The die hit the table, fell off and was not caught.',
    isValid: true,
    isCatchChance: true,
    scoresFor: 'thrower',
    defaultPoints: 1,
    creditsDefender: false,
    isHouseRule: false,
  },
  Valid: {
    label: 'Valid',
    pluralLabel: 'Valid throws',
    description: 'The die stayed on the table or was returned without a point.',
    isValid: true,
    isCatchChance: false,
    scoresFor: null,
    defaultPoints: 0,
    creditsDefender: false,
    isHouseRule: false,
  },
  Miss: {
    label: 'Miss',
    pluralLabel: 'Misses',
    description: 'An invalid throw.',
    isValid: false,
    isCatchChance: false,
    scoresFor: null,
    defaultPoints: 0,
    creditsDefender: false,
    isHouseRule: false,
  },
  Catch: {
    label: 'Catch',
    pluralLabel: 'Catches',
    description: 'A valid throw that an opponent caught.',
    isValid: true,
    isCatchChance: true,
    scoresFor: null,
    defaultPoints: 0,
    creditsDefender: true,
    isHouseRule: false,
  },
  Sink: {
    label: 'Sink',
    pluralLabel: 'Sinks',
    description: 'The die lands in an opponent’s cup. It scores for the thrower.',
    isValid: true,
    isCatchChance: false,
    scoresFor: 'thrower',
    defaultPoints: 3,
    creditsDefender: false,
    isHouseRule: true,
  },
  CupHit: {
    label: 'Cup hit',
    pluralLabel: 'Cup hits',
    description: 'The die hits an opponent’s cup. It scores for the thrower.',
    isValid: true,
    isCatchChance: false,
    scoresFor: 'thrower',
    defaultPoints: 2,
    creditsDefender: false,
    isHouseRule: true,
  },
  Fifa: {
    label: 'FIFA',
    pluralLabel: 'FIFAs',
    description: 'The defenders kick a miss and catch it. It scores for them.',
    isValid: false,
    isCatchChance: false,
    scoresFor: 'defenders',
    defaultPoints: 1,
    creditsDefender: true,
    isHouseRule: true,
  },
  SelfSink: {
    label: 'Self-sink',
    pluralLabel: 'Self-sinks',
    description: 'The die lands in your own cup. It scores for the opponents.',
    isValid: false,
    isCatchChance: false,
    scoresFor: 'defenders',
    defaultPoints: 2,
    creditsDefender: false,
    isHouseRule: true,
  },
} satisfies Record<string, ThrowKindDefinition>;

export type ThrowKind = keyof typeof DEFINITIONS;

export const THROW_KINDS: Readonly<Record<ThrowKind, ThrowKindDefinition>> = DEFINITIONS;
export const ALL_KINDS = Object.keys(DEFINITIONS) as readonly ThrowKind[];
export const HOUSE_KINDS = ALL_KINDS.filter((kind) => THROW_KINDS[kind].isHouseRule);
