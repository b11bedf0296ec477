/** The `links` record of a question or unit, as answers and restores both build it. */
import type { Links } from '../data/records';

const ATTEMPTS_LINKED = 10;

export const noLinks = (sourceId: string): Links => ({ sourceId, attemptIds: [], memoIds: [] });

export const withAttempt = ({ sourceId, attemptIds, memoIds }: Links, attemptId: number): Links => ({
  sourceId,
  attemptIds: attemptIds.concat(attemptId).slice(-ATTEMPTS_LINKED),
  memoIds,
});
