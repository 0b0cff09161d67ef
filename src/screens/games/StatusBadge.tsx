import { STATUS_LABELS } from '../../domain/game/describe';
import type { GameStatus } from '../../domain/game/types';
import { Badge } from '../../ui/Badge';
import type { Tone } from '../../ui/theme';

const STATUS_TONES: Record<GameStatus, Tone> = {
  InProgress: 'accent',
  Finished: 'boardRaised',
  Abandoned: 'divider',
};

export function StatusBadge({ status }: { status: GameStatus }) {
  return <Badge label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}
