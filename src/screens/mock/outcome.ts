import type { MockScore } from '../../study/mockScore';

export function outcomeOf({ ungraded, passed }: MockScore): { label: string; tone: 'muted' | 'right' | 'wrong' } {
  if (ungraded.length) return { label: '暫定', tone: 'muted' };
  return passed ? { label: '合格', tone: 'right' } : { label: '不合格', tone: 'wrong' };
}
