import { questionIdsOf } from '../../src/study/lists';
import { comingLoad, dueCards, finalCheckCards, quickRound } from '../../src/study/review';

const card = (questionId, due, rest) => ({ questionId, due, ease: 2.5, ...rest });

test('due cards come most overdue first, and the coming load starts tomorrow', () => {
  const cards = [
    card('today', '2027-05-10'),
    card('later', '2027-05-11'),
    card('old', '2027-04-30'),
    card('last', '2027-05-17'),
  ];
  expect(questionIdsOf(dueCards(cards, '2027-05-10'))).toEqual(['old', 'today']);
  expect(comingLoad(cards, '2027-05-10').map(day => day.count)).toEqual([1, 0, 0, 0, 0, 0, 1]);
});

describe('the final check', () => {
  const cards = [card('easy', '2027-12-01'), card('hard', '2027-11-15', { ease: 1.5 }), card('inTime', '2027-11-14')];
  const on = (today, list = cards) => questionIdsOf(finalCheckCards(list, today, '2027-11-14'));

  test('offers the cards due after the exam, lowest ease first, in the last 21 days only', () => {
    expect(['2027-10-23', '2027-10-24', '2027-11-15'].map(day => on(day))).toEqual([[], ['hard', 'easy'], []]);
  });

  test('moves on from the cards already checked', () => {
    const checked = [cards[0], { ...cards[1], rehearsedOn: '2027-11-01' }];
    expect([on('2027-11-01', checked), on('2027-11-02', checked)]).toEqual([['easy'], ['easy', 'hard']]);
  });
});

test('a quick round takes due items, then unseen ones, then those due soonest', () => {
  const items = Array.from({ length: 14 }, (_, index) => ({ id: `i${index}` }));
  const later = items.slice(3).map(({ id }, index) => card(id, `2027-06-${30 - index}`));
  const round = quickRound(
    items,
    [...later, card('i0', '2027-05-10'), card('i1', '2027-05-01'), card('gone', '2027-01-01')],
    '2027-05-10',
    1,
  );
  expect(round).toEqual(['i1', 'i0', 'i2', 'i13', 'i12', 'i11', 'i10', 'i9', 'i8', 'i7']);
  expect(new Set(quickRound(items, [], '2027-05-10', 1)).size).toBe(10);
});
