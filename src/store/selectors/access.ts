/** What the learner may open: premium, the free quota, and the questions that mocks hold back. */
import { bank } from '../../data/bank';
import { isPremium } from '../../study/entitlement';
import { allowanceOf } from '../../study/quota';
import { heldBackIds } from '../../study/selection';
import type { RootState } from '../state';
import { derived } from './base';

export const selectPremium = ({ records, status }: RootState): boolean => isPremium(records.entitlement, status.now);

export const selectAllowance = (state: RootState): number =>
  allowanceOf(state.records.quota, state.status.today, selectPremium(state));

export const selectIsOffered = derived([state => state.records.totals.mocksSat], mocksSat => {
  const heldBack = heldBackIds(bank.mockSets.all(), mocksSat);
  return (id: string): boolean => !heldBack.has(id) && bank.questions.find(id) !== undefined;
});

export const selectOffered = derived([selectIsOffered], isOffered =>
  bank.questions.all().filter(question => isOffered(question.id)),
);
