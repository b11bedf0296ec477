/** The states that `?scenario=` seeds. Each is put in place through the app's own actions. */
import { bank } from '../src/data/bank';
import type { Services } from '../src/services';
import { restore } from '../src/store/actions/backup';
import { editDraft, nextQuestion, startPractice, submitAnswer } from '../src/store/actions/practice';
import { buy } from '../src/store/actions/premium';
import { createStore, type AppStore } from '../src/store/createStore';
import { selectPracticeStep } from '../src/store/selectors/sessions';
import { idsOf } from '../src/study/lists';
import { FREE_QUESTIONS } from '../src/study/quota';
import { shuffled } from '../src/study/shuffle';
import { givenFor, sampleHistory, type HistorySize } from './sampleHistory';

export const LARGE_SCENARIOS = ['year', 'ten-years'] as const;
export const SCENARIOS = ['fresh', 'studying', 'quota-spent', 'premium', ...LARGE_SCENARIOS] as const;

export type Scenario = (typeof SCENARIOS)[number];

export const isScenario = (name: string): name is Scenario => SCENARIOS.some(known => known === name);

const THREE_WEEKS: HistorySize = { days: 21, attempts: 340, memos: 6 };
const SIZES: Partial<Record<Scenario, HistorySize>> = {
  year: { days: 365, attempts: 20_000, memos: 500 },
  'ten-years': { days: 3650, attempts: 200_000, memos: 5000 },
};

/** Fills in the open session's current question, rightly or wrongly, without submitting it. */
export function fillIn({ dispatch, getState }: AppStore, isCorrect: boolean): void {
  const question = selectPracticeStep(getState())?.question;
  if (!question) throw new Error('No session is open');
  const grade = question.format === 'written' ? { ticked: [], score: isCorrect ? 20 : 6 } : undefined;
  dispatch(editDraft({ given: givenFor(question, isCorrect), grade }));
}

function spendQuota(store: AppStore): void {
  store.dispatch(startPractice({ questionIds: shuffled(idsOf(bank.questions.all()), 1), count: FREE_QUESTIONS }));
  for (let answered = 0; answered < FREE_QUESTIONS; answered += 1) {
    fillIn(store, answered % 3 > 0);
    store.dispatch(submitAnswer());
    store.dispatch(nextQuestion());
  }
}

export async function seed(scenario: Scenario, services: Services): Promise<void> {
  if (scenario === 'fresh') return;
  const store = createStore(services);
  await store.dispatch(restore(sampleHistory(store.getState().status.today, SIZES[scenario] ?? THREE_WEEKS)));
  if (scenario === 'quota-spent') spendQuota(store);
  else if (scenario !== 'studying') await store.dispatch(buy('yearly'));
}
