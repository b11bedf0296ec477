/** The learner's small standing choices. */
import type { Filter, Settings } from '../../data/records';
import type { Thunk } from '../state';
import { hold, save } from './save';

export const changeSettings = (change: Partial<Settings>): Thunk<boolean> =>
  save(tx => tx.set('settings', { ...tx.get('settings'), ...change }));

export const rememberFilter = (filter: Filter): Thunk => hold('filter', filter);

export const toggleBookmark = (questionId: string): Thunk<boolean> =>
  save((tx, { now }) => {
    if (tx.find('bookmarks', questionId)) tx.remove('bookmarks', questionId);
    else tx.put('bookmarks', { questionId, createdAt: now });
  });
