/** Memos, and the drafts that outlive a killed app. */
import type { Memo, MemoDraft, MemoTarget } from '../../data/records';
import { distinct } from '../../study/lists';
import { noLinks } from '../links';
import type { Transaction } from '../persistence/transaction';
import type { Thunk } from '../state';
import { hold, save } from './save';

export const isDraftOf = (target: MemoTarget, draft: MemoDraft): boolean =>
  draft.id === target.id && draft.sourceId === target.sourceId;

const without = (drafts: MemoDraft[], target: MemoTarget): MemoDraft[] =>
  drafts.filter(draft => !isDraftOf(target, draft));

/** Keeps `text` as the target's draft, or with no text drops the draft. */
export const setMemoDraft =
  (target: MemoTarget, text?: string): Thunk =>
  (dispatch, getState) => {
    const { id, sourceType, sourceId } = target;
    const { memoDrafts } = getState().records;
    const others = without(memoDrafts, target);
    if (text !== undefined) dispatch(hold('memoDrafts', [...others, { id, sourceType, sourceId, text }]));
    else if (others.length < memoDrafts.length) dispatch(hold('memoDrafts', others));
  };

function relink(tx: Transaction, target: MemoTarget, edit: (memoIds: number[]) => number[]): void {
  const links = tx.find('links', target.sourceId) ?? noLinks(target.sourceId);
  tx.put('links', { ...links, memoIds: edit(links.memoIds) });
  tx.set('memoDrafts', without(tx.get('memoDrafts'), target));
}

export const saveMemo = (target: MemoTarget, text: string): Thunk<boolean> =>
  save((tx, { now }) => {
    const { id = tx.nextId('memos'), sourceType, sourceId } = target;
    const createdAt = tx.find('memos', id)?.createdAt ?? now;
    tx.put('memos', { id, sourceType, sourceId, text, createdAt, updatedAt: now });
    relink(tx, target, memoIds => distinct([...memoIds, id]));
  });

export const deleteMemo = (memo: Memo): Thunk<boolean> =>
  save(tx => {
    tx.remove('memos', memo.id);
    relink(tx, memo, memoIds => memoIds.filter(id => id !== memo.id));
  });
