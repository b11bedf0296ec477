import type { ReactElement } from 'react';
import type { Subject } from '../../../data/content';
import type { SubjectAccuracy } from '../../../study/accuracy';
import { percent } from '../../../wording/formats';
import { SUBJECT_NAMES } from '../../../wording/labels';
import { Bar } from './Bar';

export function AccuracyBars({ rows, weakest }: { rows: SubjectAccuracy[]; weakest?: Subject }): ReactElement[] {
  return rows.map(({ subject, answered, correct, rate }) => (
    <Bar
      key={subject}
      label={SUBJECT_NAMES[subject]}
      value={answered ? `${percent(rate)}（${answered}問中${correct}問）` : '未解答'}
      share={rate}
      warning={subject === weakest ? '苦手' : undefined}
    />
  ));
}
