import type { ReactElement } from 'react';
import { ActionButton, Chips, Sheet, Txt } from '../../../components';
import { bank } from '../../../data/bank';
import { distinct } from '../../../study/lists';
import { examYearName } from '../../../wording/labels';

export function yearName(year: number): string {
  const isPast = bank.questions.all().some(question => question.year === year && question.modelledOn);
  return isPast ? examYearName(year) : '予想問題';
}

interface Props {
  years: readonly number[];
  onChange: (years: number[]) => void;
  onClose: () => void;
}

export function YearSheet({ years, onChange, onClose }: Props): ReactElement {
  const options = distinct(bank.questions.all().map(question => question.year)).sort((a, b) => b - a);
  return (
    <Sheet title="年度で絞り込む" onClose={onClose} actions={<ActionButton label="決定" onPress={onClose} />}>
      <Txt kind="small" tone="muted" className="pb-3">
        その年度の本試験で問われたテーマをもとにしたオリジナル問題を出題します。
      </Txt>
      <Chips label="年度" options={options} nameOf={yearName} value={years} onChange={onChange} />
    </Sheet>
  );
}
