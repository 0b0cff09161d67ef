import { uniq } from 'es-toolkit';
import { useRef, type ComponentProps } from 'react';
import { ScrollView } from 'react-native';
import type { Bracket } from '../../domain/tournament/bracketTypes';
import { LOSERS_GROUP } from '../../domain/tournament/roundTitles';
import { BracketView, COLUMN_WIDTH } from './BracketView';

/** The column of the earliest open match, or the last column once all are decided. */
function getCurrentColumnIndex({ matches }: Bracket): number {
  const current =
    matches.find(({ status }) => status === 'ready' || status === 'playing') ?? matches.at(-1);
  const sameRow = matches.filter(
    ({ groupIndex }) => (groupIndex === LOSERS_GROUP) === (current?.groupIndex === LOSERS_GROUP),
  );
  return uniq(sameRow.map(({ roundId }) => roundId)).findIndex(
    (roundId) => roundId === current?.roundId,
  );
}

/** Opens on the current round and the one before it. */
export function BracketScroller(props: ComponentProps<typeof BracketView>) {
  const scrollRef = useRef<ScrollView>(null);
  const offset = Math.max(0, getCurrentColumnIndex(props.view.bracket) - 1) * COLUMN_WIDTH;
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      onContentSizeChange={() => scrollRef.current?.scrollTo({ x: offset, animated: false })}
    >
      <BracketView {...props} />
    </ScrollView>
  );
}
