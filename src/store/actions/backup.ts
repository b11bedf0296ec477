/** Backups, restores, the daily snapshot, and going on after damage. */
import type { SnapshotSlot } from '../../services';
import { dayOf } from '../../study/days';
import { derive } from '../backup/derive';
import { BackupError, MOST_BYTES, readBackup, writeBackup, type Backup } from '../backup/format';
import type { OwnData } from '../persistence/layout';
import { stage, type Progress } from '../persistence/progress';
import { selectHasStudied } from '../selectors/progress';
import { recordsChanged, statusChanged, type Thunk } from '../state';
import { checkPermission } from './reminders';
import { reportDamage } from './save';

/** Hands a backup to the share sheet or the save dialog. A damaged store gives none: it would pass for a whole one. */
export const exportBackup =
  (to: 'share' | 'save', onProgress?: Progress): Thunk<Promise<'done' | 'cancelled' | 'damaged'>> =>
  async (dispatch, _getState, { db, services }) => {
    const data = await db.readAll(onProgress);
    if (db.damagedKeys.length) {
      dispatch(reportDamage());
      return 'damaged';
    }
    const now = services.clock.now();
    return services.files[to](`akizakura-backup-${dayOf(now)}.json`, writeBackup(data, now));
  };

/** Lets the learner pick a file, and validates it. Nothing changes. Rejects with a `BackupError` for a bad file. */
export const pickBackup =
  (onProgress?: Progress): Thunk<Promise<Backup | undefined>> =>
  async (_dispatch, _getState, { services }) => {
    const picked = await services.files.pick(MOST_BYTES);
    if (picked === 'tooLarge') throw new BackupError('tooLarge');
    return picked === 'cancelled' ? undefined : readBackup(picked.text, onProgress);
  };

/** Replaces the learner's records, or rejects and changes nothing. */
export const restore =
  (data: OwnData, onProgress?: Progress): Thunk<Promise<void>> =>
  async (dispatch, getState, { db }) => {
    const derived = await derive(data, stage(onProgress, 0, 0.4));
    await db.replace({ ...data, ...derived }, stage(onProgress, 0.4, 1));
    dispatch(recordsChanged(db.records()));
    dispatch(statusChanged({ damagedKeys: [], restores: getState().status.restores + 1 }));
    // On a new phone the switches arrive on, and nobody has asked for permission yet.
    const { remindOn, reviewRemindOn, streakWarn } = data.settings;
    dispatch(checkPermission(remindOn || reviewRemindOn || streakWarn));
  };

/** Goes on with what can still be read. */
export const keepReadable =
  (onProgress?: Progress): Thunk<Promise<void>> =>
  async (dispatch, _getState, { db }) =>
    dispatch(restore(await db.readAll(stage(onProgress, 0, 0.5)), stage(onProgress, 0.5, 1)));

/** Writes today's snapshot over the older of two files. Aborts if study starts or a record is damaged. */
export const saveSnapshot =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { db, meter, services }) => {
    const { snapshotMark } = getState().records;
    const now = services.clock.now();
    const day = dayOf(now);
    if (snapshotMark?.day === day || !selectHasStudied(getState())) return;
    // Concurrent calls would interleave their chunks in one file.
    if (getState().status.isSavingSnapshot) return;
    const throwIfAborted = (): void => {
      if (meter.turn) throw new Error(`Snapshot aborted: activity "${meter.turn.activity}" is in progress`);
      if (db.damagedKeys.length) throw new Error(`Snapshot aborted: damaged keys ${db.damagedKeys.join(', ')}`);
    };
    dispatch(statusChanged({ isSavingSnapshot: true }));
    try {
      throwIfAborted();
      const data = await db.readAll(throwIfAborted);
      throwIfAborted();
      const slot = snapshotMark?.slot === 0 ? 1 : 0;
      await services.files.writeSnapshot(slot, writeBackup(data, now), throwIfAborted);
      dispatch(recordsChanged(db.commit(tx => tx.set('snapshotMark', { day, slot }))));
    } catch {
      // The other slot is intact and `snapshotMark` is unchanged, so the next call retries this slot.
    } finally {
      dispatch(statusChanged({ isSavingSnapshot: false }));
    }
  };

/** The newer of the snapshots that are whole. */
export const findSnapshot =
  (): Thunk<Promise<Backup | undefined>> =>
  async (_dispatch, _getState, { services }) => {
    const read = async (slot: SnapshotSlot): Promise<Backup> =>
      readBackup((await services.files.readSnapshot(slot)) ?? '');
    return (await Promise.allSettled([read(0), read(1)]))
      .flatMap(result => (result.status === 'fulfilled' ? result.value : []))
      .sort((a, b) => b.exportedAt - a.exportedAt)[0];
  };
