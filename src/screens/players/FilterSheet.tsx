import {
  getPeriodLabel,
  PERIODS,
  TEAM_SIZE_LABELS,
  type Period,
} from '../../domain/stats/gameFilter';
import { Button } from '../../ui/Button';
import { ChipGroup } from '../../ui/ChipGroup';
import { Sheet } from '../../ui/overlay/Sheet';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import type { StandingsOptions } from './standingsOptions';

interface FilterSheetProps {
  options: StandingsOptions;
  onChange: (fields: Partial<StandingsOptions>) => void;
  onClose: () => void;
}

export function FilterSheet({ options, onChange, onClose }: FilterSheetProps) {
  return (
    <Sheet
      title="Filter"
      onClose={onClose}
      footer={<Button label="Done" variant="primary" onPress={onClose} />}
    >
      <Section
        title="Period"
        note="Tonight lasts until 6 in the morning. The skill rating always uses every game."
      >
        <ChipGroup
          label="Period"
          options={[...(Object.keys(PERIODS) as Period[]), null]}
          value={options.period}
          getOptionLabel={getPeriodLabel}
          onChange={(period) => onChange({ period })}
        />
      </Section>
      <Section title="Games">
        <ChipGroup
          label="Games"
          options={[1, 2, null] as const}
          value={options.teamSize}
          getOptionLabel={(size) => (size ? TEAM_SIZE_LABELS[size] : 'All games')}
          onChange={(teamSize) => onChange({ teamSize })}
        />
        <SwitchRow
          label="Show archived players"
          value={options.includesArchived}
          onChange={(includesArchived) => onChange({ includesArchived })}
        />
      </Section>
    </Sheet>
  );
}
