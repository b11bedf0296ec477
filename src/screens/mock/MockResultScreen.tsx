import { useState, type ReactElement } from 'react';
import { ActionButton, Footer, Group, ListBody, Page, Segments, TopBar, TruthMark, Txt } from '../../components';
import type { MockItem } from '../../data/records';
import type { StackProps } from '../../navigation/routes';
import { useRecord } from '../../store/hooks';
import { scoreMock } from '../../study/mockScore';
import { QuestionRow } from '../question/QuestionRow';
import { ScoreReport } from './components/ScoreReport';
import { mockTitle } from './mockTitle';

const VIEWS = ['wrong', 'blank', 'all'] as const;
const VIEW_NAMES = { wrong: '不正解', blank: '未解答', all: 'すべて' };

function outcomeOf({ given, points, outOf }: MockItem): string {
  if (given === undefined) return '未解答';
  return points === null ? '未採点' : `${points} / ${outOf}点`;
}

export function MockResultScreen({ navigation, route }: StackProps<'MockResult'>): ReactElement {
  const { sessionId } = route.params;
  const { mockSetId = '', items = [] } = useRecord('mockResults').find(sessionId) ?? {};
  const attempts = useRecord('attempts');
  const [view, setView] = useState<(typeof VIEWS)[number]>('wrong');
  const score = scoreMock(items);
  const grade = (): void => navigation.navigate('MockGrading', { sessionId });

  const rows = items.map((item, index) => {
    const attempt = item.attemptId === undefined ? undefined : attempts.find(item.attemptId);
    // After a damaged chunk of attempts is dropped, later sessions reuse its ids.
    return { item, number: index + 1, correct: attempt?.sessionId === sessionId ? attempt.correct : undefined };
  });
  const shown = rows.filter(
    ({ item, correct }) => ({ wrong: correct === false, blank: item.given === undefined, all: true })[view],
  );
  const header = (
    <>
      <ScoreReport score={score} />
      <Group title="問題と解説">
        <Segments
          label="表示する問題"
          options={VIEWS}
          nameOf={name => VIEW_NAMES[name]}
          value={view}
          onChange={setView}
        />
      </Group>
    </>
  );
  return (
    <Page>
      <TopBar title={`${mockTitle(mockSetId)}の結果`} />
      <ListBody
        data={shown}
        keyExtractor={row => row.item.questionId}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <Txt tone="muted" className="py-8 text-center">{`${VIEW_NAMES[view]}の問題はありません。`}</Txt>
        }
        renderItem={({ item: { item, number, correct } }) => (
          <QuestionRow
            questionId={item.questionId}
            attemptId={item.attemptId}
            lead={correct !== undefined && <TruthMark of="answer" isTrue={correct} />}
            detail={`問${number}・${outcomeOf(item)}`}
            onPress={item.points === null ? grade : undefined}
          />
        )}
      />
      {score.ungraded.length > 0 && (
        <Footer>
          <ActionButton label="記述式を自己採点する" onPress={grade} />
        </Footer>
      )}
    </Page>
  );
}
