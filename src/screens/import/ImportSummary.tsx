import { chunk } from 'es-toolkit';
import type { ImportPreview } from '../../db/sheets/previewImport';
import { formatCount, formatDate } from '../../domain/format';
import { formatScore } from '../../domain/game/describe';
import { compareNames } from '../../domain/names';
import { getNoonTimestamp } from '../../domain/sheet/buildGames';
import type { NameAliases, SimilarName } from '../../domain/sheet/planImport';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { NumberPlate } from '../../ui/NumberPlate';
import { PagedRows } from '../../ui/PagedRows';
import { RowSection, Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';

const SAMPLE_GAME_COUNT = 3;
const NAMES_PER_ROW = 10;

interface ImportSummaryProps {
  preview: ImportPreview;
  onAliasesChange: (aliases: NameAliases) => void;
}

function NewNames({ noun, names }: { noun: string; names: readonly string[] }) {
  if (names.length === 0) return null;
  return (
    <Section title={formatCount(names.length, `new ${noun}`)}>
      <PagedRows
        items={chunk(names, NAMES_PER_ROW)}
        renderRow={(row) => <Text>{row.join(', ')}</Text>}
      />
    </Section>
  );
}

function SimilarNames({ preview: { draft, plan }, onAliasesChange }: ImportSummaryProps) {
  const merged = [...draft.aliases].map(([name, similarTo]) => ({ name, similarTo }));
  const pairs = [...merged, ...plan.similarNames].sort(compareNames);
  if (pairs.length === 0) return null;

  function toggleAlias({ name, similarTo }: SimilarName) {
    const aliases = new Map(draft.aliases);
    if (!aliases.delete(name)) aliases.set(name, similarTo);
    onAliasesChange(aliases);
  }

  return (
    <Section title="Similar names" note="Switch on the ones that are the same person.">
      <PagedRows
        items={pairs}
        renderRow={(pair) => (
          <SwitchRow
            label={`${pair.name} is ${pair.similarTo}`}
            value={draft.aliases.has(pair.name)}
            onChange={() => toggleAlias(pair)}
          />
        )}
      />
    </Section>
  );
}

export function ImportSummary(props: ImportSummaryProps) {
  const { plan, problems, warnings } = props.preview;
  const knownNote = `${formatCount(plan.knownGameCount, 'game is', 'games are')} already on this phone.`;
  return (
    <>
      <RowSection
        title={formatCount(plan.newGames.length, 'new game')}
        note={plan.knownGameCount > 0 ? knownNote : undefined}
      >
        {plan.newGames.slice(0, SAMPLE_GAME_COUNT).map(({ id, line, date, names, score }) => (
          <ListRow
            key={id}
            title={`${names.A.join(' & ')} vs ${names.B.join(' & ')}`}
            subtitle={`Line ${line} · ${date ? formatDate(getNoonTimestamp(date)) : 'No date'}`}
            trailing={<NumberPlate value={formatScore(score)} />}
          />
        ))}
      </RowSection>
      {warnings.map((warning) => (
        <Section key={warning}>
          <Notice message={warning} />
        </Section>
      ))}
      {problems.length > 0 && (
        <RowSection
          title={`${formatCount(problems.length, 'row')} cannot be used`}
          note="You can go on without them, or change the columns below."
        >
          <PagedRows
            items={problems}
            renderRow={({ line, reason }) => (
              <ListRow icon="warning" title={`Line ${line}`} subtitle={reason} />
            )}
          />
        </RowSection>
      )}
      <SimilarNames {...props} />
      <NewNames noun="player" names={plan.newPlayerNames} />
      <NewNames noun="table" names={plan.newTableNames} />
    </>
  );
}
