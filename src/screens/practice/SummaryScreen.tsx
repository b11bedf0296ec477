import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  ActionButton,
  Body,
  Figures,
  Footer,
  GlyphButton,
  Group,
  Page,
  TopBar,
  TruthMark,
  Txt,
} from '../../components';
import { bank } from '../../data/bank';
import { usePractice } from '../../hooks/usePractice';
import type { StackProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectAttemptsIn } from '../../store/selectors/history';
import { selectQueueIds } from '../../store/selectors/queues';
import { accuracyOf, tally, type Tallies } from '../../study/accuracy';
import { questionIdsOf, sumOf } from '../../study/lists';
import { duration, percent } from '../../wording/formats';
import { AccuracyBars } from '../analysis/components/AccuracyBars';
import { QuestionRow } from '../question/QuestionRow';

export function SummaryScreen({ navigation, route }: StackProps<'Summary'>): ReactElement {
  const { sessionId } = route.params;
  const session = useAppSelector(state => state.records.sessions.find(sessionId));
  const attempts = useAppSelector(state => selectAttemptsIn(state, sessionId));
  const queue = session?.queue;
  const remainingCount = useAppSelector(state => (queue ? selectQueueIds(state, queue).length : 0));
  const practice = usePractice();

  const questions = bank.questions.pick(questionIdsOf(attempts));
  const missed = questionIdsOf(attempts.filter(attempt => !attempt.correct));
  const correct = attempts.length - missed.length;
  const tallies = questions.reduce<Tallies>(
    (sum, { subject }, index) => tally(sum, subject, attempts[index].correct),
    {},
  );

  return (
    <Page>
      <TopBar
        title="演習の結果"
        lead={<GlyphButton glyph="close" label="結果を閉じる" onPress={navigation.goBack} />}
      />
      <Body>
        <Txt kind="figure" className="py-4 text-center">{`${attempts.length}問中${correct}問正解`}</Txt>
        <Figures
          items={[
            { label: '正答率', value: percent(correct / Math.max(1, attempts.length)) },
            {
              label: '得点',
              value: `${sumOf(attempts, ({ points }) => points)}/${sumOf(questions, ({ points }) => points)}`,
            },
            { label: '時間', value: duration(session?.seconds ?? 0) },
          ]}
        />
        {missed.length > 0 && (
          <View className="pt-4">
            <ActionButton
              look="second"
              glyph="review"
              label={`間違えた${missed.length}問を解き直す`}
              onPress={() =>
                practice.start({
                  kind: session?.kind === 'review' ? 'review' : 'practice',
                  queue,
                  questionIds: missed,
                  count: missed.length,
                })
              }
            />
          </View>
        )}
        <Group title="科目別の正答率">
          <AccuracyBars rows={accuracyOf(tallies).filter(row => row.answered)} />
        </Group>
        <Group title="解いた問題">
          {attempts.map((attempt, index) => (
            <QuestionRow
              key={attempt.id}
              questionId={attempt.questionId}
              attemptId={attempt.id}
              lead={<TruthMark of="answer" isTrue={attempt.correct} />}
              detail={`${attempt.points} / ${questions[index].points}点・${duration(attempt.seconds)}`}
            />
          ))}
        </Group>
      </Body>
      <Footer>
        {queue && remainingCount > 0 ? (
          <ActionButton
            label={`${queue.type === 'plan' ? '続けて解く' : '続けて復習する'}（残り${remainingCount}問）`}
            onPress={() => practice.startQueue(queue)}
          />
        ) : (
          <ActionButton label="完了" onPress={navigation.goBack} />
        )}
      </Footer>
    </Page>
  );
}
