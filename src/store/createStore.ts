import { configureStore, type Store, type ThunkDispatch, type UnknownAction } from '@reduxjs/toolkit';
import type { Services } from '../services';
import { readClock } from './actions/clock';
import { reportDamage } from './actions/save';
import { Database } from './persistence/database';
import { recordsChanged, recordsSlice, statusSlice, type Extra, type RootState } from './state';
import { StudyMeter } from './studyMeter';

export type AppDispatch = ThunkDispatch<RootState, Extra, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(services: Services): AppStore {
  // Damage is found by lazy reads, which happen while React renders and nothing may be dispatched.
  const db = new Database(services.storage, () => Promise.resolve().then(() => store.dispatch(reportDamage())));
  const extraArgument: Extra = { db, services, meter: new StudyMeter(services.clock) };
  const store: AppStore = configureStore({
    reducer: { records: recordsSlice.reducer, status: statusSlice.reducer },
    // Tables are in the state as lazy views, which are not serialisable.
    middleware: defaults => defaults({ thunk: { extraArgument }, serializableCheck: false, immutableCheck: false }),
    devTools: false,
  });
  store.dispatch(recordsChanged(db.records()));
  store.dispatch(readClock());
  return store;
}
