import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Group, Note, Row, TruthMark, Txt } from '../../../components';
import type { MockScore, Score } from '../../../study/mockScore';
import { SUBJECT_NAMES } from '../../../wording/labels';
import { Bar } from '../../analysis/components/Bar';
import { outcomeOf } from '../outcome';

const LINES = [
  ['total', '合計'],
  ['law', '法令等'],
  ['basic', '基礎知識'],
] as const;

const pointsOf = ({ points, outOf }: Score): string => `${points} / ${outOf}点`;

export function ScoreReport({ score }: { score: MockScore }): ReactElement {
  const { label, tone } = outcomeOf(score);
  return (
    <>
      <View className="items-center py-3">
        <Txt kind="title" tone={tone}>
          {label}
        </Txt>
        <Txt kind="figure">{pointsOf(score.total)}</Txt>
      </View>
      {score.ungraded.length > 0 && (
        <Note text={`記述式${score.ungraded.length}問が未採点のため、暫定の結果です。自己採点をすると確定します。`} />
      )}
      <Group title="合格基準">
        {LINES.map(([key, name]) => {
          const { line, passed, points } = score[key];
          return (
            <View key={key} accessible testID={`line-${key}`}>
              <Row
                lead={<TruthMark of="line" isTrue={passed} />}
                title={name}
                detail={passed ? `基準の${line}点に到達` : `基準の${line}点まであと${line - points}点`}
                value={pointsOf(score[key])}
              />
            </View>
          );
        })}
      </Group>
      <Group title="科目別の得点">
        {score.bySubject.map(row => (
          <Bar
            key={row.subject}
            label={SUBJECT_NAMES[row.subject]}
            value={pointsOf(row)}
            share={row.points / Math.max(1, row.outOf)}
          />
        ))}
      </Group>
    </>
  );
}
