/** The two slices: a mirror of what is stored, and what is known only while the app runs. */
import { createSlice, type PayloadAction, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Day } from '../data/records';
import type { Permission, Services } from '../services';
import type { Database, Records } from './persistence/database';
import type { StudyMeter } from './studyMeter';

export const recordsSlice = createSlice({
  name: 'records',
  initialState: {} as Records,
  reducers: {
    recordsChanged: (records, { payload }: PayloadAction<Partial<Records>>) => Object.assign(records, payload),
  },
});

interface Status {
  now: number;
  today: Day;
  permission: Permission;
  /** Stored keys that are missing or unreadable. Each report gives a new list, and is shown again. */
  damagedKeys: string[];
  failedWrites: number;
  restores: number;
  isSavingSnapshot: boolean;
}

const initialStatus: Status = {
  now: 0,
  today: '',
  permission: 'granted',
  damagedKeys: [],
  failedWrites: 0,
  restores: 0,
  isSavingSnapshot: false,
};

export const statusSlice = createSlice({
  name: 'status',
  initialState: initialStatus,
  reducers: {
    statusChanged: (status, { payload }: PayloadAction<Partial<Status>>) => Object.assign(status, payload),
    writeFailed: status => {
      status.failedWrites += 1;
    },
  },
});

export const { recordsChanged } = recordsSlice.actions;
export const { statusChanged, writeFailed } = statusSlice.actions;

export interface RootState {
  records: Records;
  status: Status;
}

export interface Extra {
  db: Database;
  meter: StudyMeter;
  services: Services;
}

export type Thunk<Result = void> = ThunkAction<Result, RootState, Extra, UnknownAction>;
