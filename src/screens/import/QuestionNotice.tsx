import { parseScoreCell } from '../../domain/sheet/cells';
import {
  DATE_ORDERS,
  type DateOrder,
  type SheetOptions,
  type SheetQuestion,
} from '../../domain/sheet/types';
import { ChipGroup } from '../../ui/ChipGroup';
import { Notice } from '../../ui/Notice';
import { TextField } from '../../ui/TextField';

const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
  yearFirst: 'Year first',
};

interface QuestionNoticeProps {
  question: SheetQuestion;
  options: SheetOptions;
  onChange: (fields: Partial<SheetOptions>) => void;
}

export function QuestionNotice({
  question: { option, message },
  options,
  onChange,
}: QuestionNoticeProps) {
  switch (option) {
    case 'columns':
      return <Notice title={message} message="Tap a column below to say what it holds." />;
    case 'winnerScore':
      return (
        <Notice message={message}>
          <TextField
            label="Winners’ score"
            inputMode="numeric"
            maxLength={3}
            value={String(options.winnerScore ?? '')}
            onChangeText={(text) => onChange({ winnerScore: parseScoreCell(text) })}
          />
        </Notice>
      );
    case 'dateOrder':
      return (
        <Notice message={message}>
          <ChipGroup
            label="Date order"
            options={DATE_ORDERS}
            value={options.dateOrder}
            getOptionLabel={(order) => DATE_ORDER_LABELS[order]}
            onChange={(dateOrder) => onChange({ dateOrder })}
          />
        </Notice>
      );
  }
}
