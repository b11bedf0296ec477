import type { ReactElement } from 'react';
import { Group, Row, TruthMark, Txt } from '../../../components';
import { KANA, type Question } from '../../../data/content';
import type { Given } from '../../../data/records';
import { useAppSelector, useToday } from '../../../store/hooks';
import { selectAttemptsAt } from '../../../store/selectors/history';
import { duration, nearDate } from '../../../wording/formats';
import { clearingOf } from '../../review/mistakeWords';

function describe({ options }: Question, given: Given): string {
  if (typeof given === 'string') return given || '（未記入）';
  if (typeof given === 'number') return options[given];
  return given.map((term, blank) => `${KANA[blank]}：${term === null ? '未解答' : options[term]}`).join('　');
}

/** When the question comes back, and how the learner has answered it. */
export function History({ question }: { question: Question }): ReactElement | null {
  const today = useToday();
  const card = useAppSelector(state => state.records.cards.find(question.id));
  const mistake = useAppSelector(state => state.records.mistakes.find(question.id));
  const attempts = useAppSelector(state => selectAttemptsAt(state, question.id));
  if (!card) return null;
  return (
    <>
      <Group title="復習の予定">
        <Row title="次の復習" value={card.due <= today ? '今日' : nearDate(card.due, today)} />
        {mistake && <Row title="間違いノート" detail={clearingOf(mistake)} />}
      </Group>
      <Group title="最近の解答">
        {attempts.map(({ id, correct, day, given, points, seconds }) => (
          <Row
            key={id}
            lead={<TruthMark of="answer" isTrue={correct} />}
            detail={`${nearDate(day, today)}・${points} / ${question.points}点・${duration(seconds)}`}
          >
            <Txt numberOfLines={question.format === 'single5' ? 2 : undefined}>{describe(question, given)}</Txt>
          </Row>
        ))}
      </Group>
    </>
  );
}
