import { omit } from 'es-toolkit';
import { View } from 'react-native';
import { listHouseRuleLabels } from '../../domain/game/describe';
import { SCORE_LIMIT_RANGE, THROW_POINTS_RANGE, type Rules } from '../../domain/game/rules';
import { HOUSE_KINDS, THROW_KINDS, type ThrowKind } from '../../domain/game/throwKinds';
import { ChipGroup } from '../../ui/ChipGroup';
import { Disclosure } from '../../ui/Disclosure';
import { Stepper } from '../../ui/Stepper';
import { SwitchRow } from '../../ui/SwitchRow';
import { layout } from '../../ui/theme';

const COMMON_SCORE_LIMITS = [5, 7, 11, 15, 21];

interface RulesFieldProps {
  value: Rules;
  onChange: (rules: Rules) => void;
  minScoreLimit?: number;
  isRecordingLocked?: boolean;
}

function HouseKindField({ kind, value: rules, onChange }: RulesFieldProps & { kind: ThrowKind }) {
  const { label, description, defaultPoints } = THROW_KINDS[kind];
  const points = rules.housePoints[kind];
  const setPoints = (value: number) =>
    onChange({ ...rules, housePoints: { ...rules.housePoints, [kind]: value } });
  const disableKind = () => onChange({ ...rules, housePoints: omit(rules.housePoints, [kind]) });
  return (
    <>
      <SwitchRow
        label={label}
        description={description}
        value={points !== undefined}
        onChange={(isEnabled) => (isEnabled ? setPoints(defaultPoints) : disableKind())}
      />
      {points !== undefined && (
        <Stepper
          label={`${label} points`}
          value={points}
          {...THROW_POINTS_RANGE}
          onChange={setPoints}
        />
      )}
    </>
  );
}

export function RulesField({
  value: rules,
  onChange,
  minScoreLimit = SCORE_LIMIT_RANGE.min,
  isRecordingLocked,
}: RulesFieldProps) {
  const updateRules = (fields: Partial<Rules>) => onChange({ ...rules, ...fields });
  const setScoreLimit = (scoreLimit: number) => updateRules({ scoreLimit });
  return (
    <View style={layout.stack}>
      <Stepper
        label="Score limit"
        value={rules.scoreLimit}
        min={minScoreLimit}
        max={SCORE_LIMIT_RANGE.max}
        onChange={setScoreLimit}
      />
      <ChipGroup
        label="Common score limits"
        options={COMMON_SCORE_LIMITS.filter((limit) => limit >= minScoreLimit)}
        value={rules.scoreLimit}
        getOptionLabel={String}
        onChange={setScoreLimit}
      />
      <SwitchRow
        label="Win by two"
        value={rules.winByTwo}
        onChange={(winByTwo) => updateRules({ winByTwo })}
      />
      <Disclosure
        label="House rules"
        summary={
          listHouseRuleLabels(rules).join(' · ') || 'Sinks, FIFA, redemption, points only and more'
        }
      >
        {HOUSE_KINDS.map((kind) => (
          <HouseKindField key={kind} kind={kind} value={rules} onChange={onChange} />
        ))}
        <SwitchRow
          label="Redemption"
          description="After a winning throw, the other team may keep playing."
          value={rules.redemption}
          onChange={(redemption) => updateRules({ redemption })}
        />
        <SwitchRow
          label="Alternating throws"
          description="The teams take turns after every throw, not after both partners."
          value={rules.throwOrder === 'alternating'}
          onChange={(isOn) => updateRules({ throwOrder: isOn ? 'alternating' : 'teamByTeam' })}
        />
        {!isRecordingLocked && (
          <SwitchRow
            label="Points only"
            description="Log just who scored. Counts for wins and points, not for throw stats."
            value={rules.recording === 'pointsOnly'}
            onChange={(isOn) => updateRules({ recording: isOn ? 'pointsOnly' : 'everyThrow' })}
          />
        )}
      </Disclosure>
    </View>
  );
}
