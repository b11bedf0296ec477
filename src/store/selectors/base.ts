import { createSelector } from '@reduxjs/toolkit';
import { bank } from '../../data/bank';
import type { Day } from '../../data/records';
import type { Records } from '../persistence/database';
import type { RootState } from '../state';

export const derived = createSelector.withTypes<RootState>();

export const record =
  <Name extends keyof Records>(name: Name) =>
  (state: RootState): Records[Name] =>
    state.records[name];

export const selectToday = (state: RootState): Day => state.status.today;

/** A record whose question has left the bank is kept, and not shown. */
export const inBank = <Row extends { questionId: string }>(rows: readonly Row[]): Row[] =>
  rows.filter(row => bank.questions.find(row.questionId));
