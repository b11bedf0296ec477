import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useAsk } from '../components';
import type { Question, Subject } from '../data/content';
import type { QuestionQueue } from '../data/records';
import { readClock } from '../store/actions/clock';
import { startPractice, type PracticeRequest } from '../store/actions/practice';
import { newSeed } from '../store/actions/sessions';
import { useAppStore } from '../store/hooks';
import { selectOffered } from '../store/selectors/access';
import { selectUnanswered } from '../store/selectors/practice';
import { selectQueueIds } from '../store/selectors/queues';
import { selectPracticeLocked, selectPracticeStep } from '../store/selectors/sessions';
import { writtenOf } from '../study/grading';
import { idsOf } from '../study/lists';
import { leastRecentFirst } from '../study/selection';
import { shuffled } from '../study/shuffle';

interface Practice {
  start: (request: PracticeRequest) => void;
  /** Starts the next batch of `queue`. */
  startQueue: (queue: QuestionQueue) => void;
  /** Starts on questions drawn at random. */
  drawFrom: (questions: readonly Question[]) => void;
  /** Starts on questions not yet answered or, when there are none, on any. */
  drawFresh: (subject?: Subject) => void;
  /** Starts on the part of a list that has waited longest, so that each session gets further through it. */
  workThrough: (questionIds: readonly string[]) => void;
  resume: () => void;
}

/** Every way into practice or review. Each leads to the question, or to the Paywall when the quota is spent. */
export function usePractice(): Practice {
  const navigation = useNavigation();
  const route = useRoute();
  const { dispatch, getState } = useAppStore();
  const ask = useAsk();

  const enter = (isLocked: boolean): void => {
    if (isLocked) navigation.navigate('Paywall', { reason: 'quota' });
    else if (route.name === 'Summary') navigation.dispatch(StackActions.replace('Session'));
    else navigation.navigate('Session', undefined, { pop: true });
  };

  const start = (request: PracticeRequest): void => {
    if (!navigation.isFocused()) return;
    const begin = (): void => {
      const outcome = dispatch(startPractice(request));
      if (outcome !== 'failed') enter(outcome === 'locked');
    };
    const step = selectPracticeStep(getState());
    if (!step || step.attempt || !writtenOf(step.open.draft.given)) return begin();
    ask({
      title: '書きかけの解答があります',
      text: '新しく始めると、中断している演習は終了し、書きかけの記述解答は消えます。',
      choices: [{ label: '解答を消して始める', look: 'harmful', onPress: begin }],
    });
  };

  const drawFrom = (questions: readonly Question[]): void =>
    start({ questionIds: idsOf(shuffled(questions, newSeed(), getState().records.settings.count)) });

  return {
    start,
    startQueue: queue =>
      start({
        queue,
        kind: queue.type === 'plan' ? 'practice' : 'review',
        questionIds: selectQueueIds(getState(), queue),
      }),
    drawFrom,
    drawFresh: subject => {
      const isWanted = (question: Question): boolean => !subject || question.subject === subject;
      const fresh = selectUnanswered(getState()).filter(isWanted);
      drawFrom(fresh.length ? fresh : selectOffered(getState()).filter(isWanted));
    },
    workThrough: questionIds => {
      const { links } = getState().records;
      start({ questionIds: leastRecentFirst(questionIds, id => links.find(id)?.attemptIds.at(-1)) });
    },
    resume: () => {
      dispatch(readClock());
      enter(selectPracticeLocked(getState()));
    },
  };
}
