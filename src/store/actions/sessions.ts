/** What practice, quick mode and mocks share: how a session opens and how it is filed. */
import type { Session } from '../../data/records';
import type { Transaction } from '../persistence/transaction';

type Started = Pick<Session, 'id' | 'questionIds' | 'startedAt' | 'seconds'>;

export const newSeed = (): number => Math.floor(Math.random() * 1e9);

export function openSession(tx: Transaction, questionIds: string[], now: number): Started {
  const afterOpenOnes = [tx.get('practice'), tx.get('quick'), tx.get('mock')].map(open => (open ? open.id + 1 : 0));
  return { id: Math.max(tx.nextId('sessions'), ...afterOpenOnes), questionIds, startedAt: now, seconds: 0 };
}

export function fileSession(
  tx: Transaction,
  { id, questionIds, startedAt, seconds }: Started,
  end: Omit<Session, keyof Started>,
): void {
  tx.put('sessions', { id, questionIds, startedAt, seconds, ...end });
}
