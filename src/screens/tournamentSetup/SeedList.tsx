import { useState } from 'react';
import { View } from 'react-native';
import { getPlayerName, joinPlayerNames } from '../../domain/game/describe';
import {
  findUnpairedPlayerId,
  moveEntrantUp,
  swapPlayers,
  type SeedingContext,
  type TournamentDraft,
} from '../../domain/tournament/draft';
import { Chip } from '../../ui/Chip';
import { IconButton } from '../../ui/IconButton';
import { RowFrame } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { NumberPlate } from '../../ui/NumberPlate';
import { RowSection, Section } from '../../ui/Section';
import { layout } from '../../ui/theme';

interface SeedListProps {
  context: SeedingContext;
  draft: TournamentDraft;
  onChange: (draft: TournamentDraft) => void;
}

export function SeedList({ context, draft, onChange }: SeedListProps) {
  const { players } = context.league;
  const [swapId, setSwapId] = useState<string>();
  const unpairedId = findUnpairedPlayerId(draft);

  function selectForSwap(playerId: string) {
    const isSecondPick = swapId !== undefined && draft.playerIds.includes(swapId);
    if (isSecondPick) onChange(swapPlayers(draft, swapId, playerId, context));
    setSwapId(isSecondPick ? undefined : playerId);
  }

  const renderChip = (playerId: string) => (
    <Chip
      key={playerId}
      label={getPlayerName(players, playerId)}
      accessibleName={`Swap ${getPlayerName(players, playerId)}`}
      isSelected={playerId === swapId}
      selectedColor="accent"
      onPress={() => selectForSwap(playerId)}
    />
  );

  return (
    <RowSection
      title="Seeds"
      note={
        draft.entrants.length > 0
          ? 'Tap two players to swap them. The arrow moves a seed up.'
          : 'Pick who came, and the seeds appear here.'
      }
    >
      {draft.entrants.map((playerIds, index) => (
        <RowFrame key={playerIds.join()}>
          <NumberPlate value={index + 1} />
          <View style={[layout.wrap, layout.fill]}>{playerIds.map(renderChip)}</View>
          <IconButton
            icon="up"
            label={`Move up seed ${index + 1}, ${joinPlayerNames(players, playerIds)}`}
            color="text"
            disabled={index === 0}
            onPress={() => onChange(moveEntrantUp(draft, index))}
          />
        </RowFrame>
      ))}
      {unpairedId !== undefined && (
        <Section>
          <Notice
            title={`${getPlayerName(players, unpairedId)} has no partner`}
            message="Add one more player, or swap to choose who sits out."
          >
            {renderChip(unpairedId)}
          </Notice>
        </Section>
      )}
    </RowSection>
  );
}
