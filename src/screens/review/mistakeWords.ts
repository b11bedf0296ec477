import type { Mistake } from '../../data/records';
import { RUN_TO_CLEAR } from '../../study/mistakes';

export const clearingOf = ({ cleared, correctRun }: Mistake): string =>
  cleared ? '克服済み' : `あと${RUN_TO_CLEAR - correctRun}回正解で克服`;
