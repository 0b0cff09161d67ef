import { View } from 'react-native';
import { formatCount } from '../../domain/format';
import { getLongestWinStreak, listStreaks, type Outcome } from '../../domain/stats/form';
import { Badge } from '../../ui/Badge';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { layout, SPACE } from '../../ui/theme';

const RECENT_GAME_COUNT = 10;

export function RecentForm({ outcomes }: { outcomes: readonly Outcome[] }) {
  const streak = listStreaks(outcomes).at(-1);
  if (!streak) return null;
  const recent = outcomes.slice(-RECENT_GAME_COUNT);
  const current =
    streak.value === 'won'
      ? formatCount(streak.length, 'win')
      : formatCount(streak.length, 'loss', 'losses');
  return (
    <Section title="Recent form">
      <View
        accessible
        role="img"
        aria-label={`Oldest first: ${recent.join(', ')}`}
        style={[layout.wrap, { gap: SPACE.xs }]}
      >
        {recent.map((outcome, index) => (
          <Badge
            key={index}
            label={outcome === 'won' ? 'W' : 'L'}
            tone={outcome === 'won' ? 'selected' : 'divider'}
          />
        ))}
      </View>
      <Text variant="caption">
        Current streak: {current}. Best streak: {formatCount(getLongestWinStreak(outcomes), 'win')}.
      </Text>
    </Section>
  );
}
