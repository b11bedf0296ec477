/** The only ways in which a record changes, and the one place where a refused write is caught and told. */
import { DamagedRecordError, WriteError } from '../persistence/database';
import type { SingleName, Singles } from '../persistence/layout';
import type { Transaction } from '../persistence/transaction';
import { recordsChanged, statusChanged, writeFailed, type Thunk } from '../state';
import { momentOf, type Moment } from './clock';

export type Change = (tx: Transaction, moment: Moment) => void;

export const reportDamage =
  (): Thunk =>
  (dispatch, _getState, { db }) => {
    dispatch(statusChanged({ damagedKeys: db.damagedKeys }));
  };

const report =
  (error: unknown): Thunk =>
  dispatch => {
    if (error instanceof DamagedRecordError) dispatch(reportDamage());
    else if (error instanceof WriteError) dispatch(writeFailed());
    else throw error;
  };

/** Commits a change, and only then shows it. Returns whether it was saved. */
export const save =
  (change: Change): Thunk<boolean> =>
  (dispatch, _getState, { db, services }) => {
    try {
      dispatch(recordsChanged(db.commit(tx => change(tx, momentOf(services.clock.now())))));
      return true;
    } catch (error) {
      dispatch(report(error));
      return false;
    }
  };

/** Saves work in progress. It stays on screen even if storage is full, so that nothing typed is lost. */
export const hold =
  <Name extends SingleName>(name: Name, value: Singles[Name]): Thunk =>
  (dispatch, _getState, { db }) => {
    try {
      db.hold(name, value);
    } catch (error) {
      dispatch(report(error));
    }
    dispatch(recordsChanged({ [name]: value }));
  };
