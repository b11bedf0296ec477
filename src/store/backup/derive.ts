/** Rebuilds the running totals and links from the learner's own records, by the rules that built them. */
import { bank } from '../../data/bank';
import type { Attempt, Links, Totals } from '../../data/records';
import { addToTotals } from '../../study/accuracy';
import { distinct } from '../../study/lists';
import { dayCounts, streakOn } from '../../study/streak';
import { noLinks, withAttempt } from '../links';
import { SINGLES, type DerivedData, type OwnData } from '../persistence/layout';
import { inSlices, type Progress } from '../persistence/progress';

function streakMarkOf({ days }: OwnData): Totals['streakMark'] {
  const counted = new Map(days.filter(dayCounts).map(day => [day.date, day]));
  const day = Array.from(counted.keys()).sort().at(-1);
  return day ? { day, length: streakOn(day, date => counted.get(date), null) } : null;
}

export async function derive(data: OwnData, onProgress?: Progress): Promise<DerivedData> {
  const links = new Map<string, Links>();
  const linksOf = (sourceId: string): Links => links.get(sourceId) ?? noLinks(sourceId);
  const mocksSat = distinct(data.mockResults.map(result => result.mockSetId));
  let totals: Totals = { ...SINGLES.totals.initial, streakMark: streakMarkOf(data), mocksSat };

  const replay = (attempt: Attempt): void => {
    const question = bank.questions.find(attempt.questionId);
    const held = linksOf(attempt.questionId);
    if (question) totals = addToTotals(totals, question, attempt, held.attemptIds.length === 0);
    links.set(attempt.questionId, withAttempt(held, attempt.id));
  };
  await inSlices(
    data.attempts.slice().sort((a, b) => a.id - b.id),
    5000,
    replay,
    onProgress,
  );

  for (const { id, sourceId } of data.memos) {
    const held = linksOf(sourceId);
    links.set(sourceId, { ...held, memoIds: held.memoIds.concat(id).sort((a, b) => a - b) });
  }
  return { totals, links: Array.from(links.values()) };
}
