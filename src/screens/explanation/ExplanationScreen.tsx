import type { ReactElement } from 'react';
import { ActionButton, Footer, Page, TopBar } from '../../components';
import { bank } from '../../data/bank';
import { usePractice } from '../../hooks/usePractice';
import { useStudyTime } from '../../hooks/useStudyTime';
import type { StackProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectAttemptsAt } from '../../store/selectors/history';
import { BookmarkButton } from '../question/BookmarkButton';
import { ExplanationView } from './components/ExplanationView';
import { AttemptVerdict } from './components/Verdict';

/** An explanation opened from a list, for the attempt named or else the latest. */
export function ExplanationScreen({ route }: StackProps<'Explanation'>): ReactElement {
  const { questionId, attemptId } = route.params;
  const question = bank.questions.find(questionId);
  const found = useAppSelector(state =>
    attemptId === undefined ? selectAttemptsAt(state, questionId).at(0) : state.records.attempts.find(attemptId),
  );
  const attempt = found?.questionId === questionId ? found : undefined;
  const practice = usePractice();
  useStudyTime('reading');
  return (
    <Page>
      <TopBar title="解説">
        <BookmarkButton questionId={questionId} />
      </TopBar>
      {question && attempt && <AttemptVerdict question={question} attempt={attempt} />}
      {question && <ExplanationView key={questionId} question={question} attempt={attempt} />}
      <Footer>
        <ActionButton
          look="second"
          label="この問題を解く"
          onPress={() => practice.start({ questionIds: [questionId] })}
        />
      </Footer>
    </Page>
  );
}
