import { questionIdsOf } from '../../study/lists';
import { comingLoad, dueCards, finalCheckCards } from '../../study/review';
import { derived, inBank, record, selectToday } from './base';

export const selectCards = derived([record('cards')], cards => inBank(cards.all()));

export const selectDueIds = derived([selectCards, selectToday], (cards, today) =>
  questionIdsOf(dueCards(cards, today)),
);

export const selectComingLoad = derived([selectCards, selectToday], comingLoad);

export const selectFinalCheckIds = derived(
  [selectCards, selectToday, state => state.records.settings.examDate],
  (cards, today, examDate) => questionIdsOf(finalCheckCards(cards, today, examDate)),
);

export const selectMistakes = derived([record('mistakes')], mistakes => inBank(mistakes.all()));
