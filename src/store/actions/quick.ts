/** Quick mode. Its items have cards of their own, count for time and streak, and use no quota. */
import { bank } from '../../data/bank';
import { quickRound } from '../../study/review';
import { admits } from '../../study/selection';
import { qualityOf, reviewCard } from '../../study/sm2';
import type { Transaction } from '../persistence/transaction';
import { selectQuickStep } from '../selectors/sessions';
import type { Thunk } from '../state';
import { fileSession, newSeed, openSession } from './sessions';
import { saveWithTime, updateDay } from './studyTime';

function closeQuick(tx: Transaction, now: number): void {
  const open = tx.get('quick');
  if (open && Object.keys(open.answers).length) fileSession(tx, open, { kind: 'quick', attemptIds: [], endedAt: now });
  tx.set('quick', null);
}

/** Starts a round of the given items, or else of ten drawn from the chosen subjects. */
export const startQuick =
  (itemIds?: string[]): Thunk<boolean> =>
  (dispatch, getState) => {
    const { settings, quickCards } = getState().records;
    const items = bank.quickItems.all().filter(item => admits(settings.quickSubjects, item.subject));
    if (items.length === 0) return false;
    return dispatch(
      saveWithTime((tx, { now, today }) => {
        closeQuick(tx, now);
        const round = itemIds ?? quickRound(items, quickCards.all(), today, newSeed());
        tx.set('quick', { ...openSession(tx, round, now), index: 0, answers: {} });
      }),
    );
  };

export const answerQuick =
  (saidTrue: boolean): Thunk =>
  (dispatch, getState) => {
    const step = selectQuickStep(getState());
    if (!step || step.answer !== undefined) return;
    const { id, isTrue } = step.item;
    dispatch(
      saveWithTime((tx, { today }) => {
        const open = tx.get('quick') ?? step.open;
        tx.set('quick', { ...open, answers: { ...open.answers, [id]: saidTrue } });
        tx.put('quickCards', reviewCard(tx.find('quickCards', id), id, qualityOf(saidTrue === isTrue), today));
        updateDay(tx, today, day => ({ questions: day.questions + 1 }));
      }),
    );
  };

/** Leaves an answered statement for the next, or ends the round after the last. */
export const nextQuick = (): Thunk<'open' | 'ended'> => (dispatch, getState) => {
  dispatch(
    saveWithTime((tx, { now }) => {
      const open = tx.get('quick');
      if (!open || open.answers[open.questionIds[open.index]] === undefined) return;
      const index = open.questionIds.findIndex((id, place) => place > open.index && bank.quickItems.find(id));
      if (index < 0) closeQuick(tx, now);
      else tx.set('quick', { ...open, index });
    }),
  );
  return getState().records.quick ? 'open' : 'ended';
};
