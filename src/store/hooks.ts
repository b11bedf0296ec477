import { useDispatch, useSelector, useStore } from 'react-redux';
import type { AppDispatch, AppStore } from './createStore';
import type { Records } from './persistence/database';
import type { RootState } from './state';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

export const useRecord = <Name extends keyof Records>(name: Name): Records[Name] =>
  useAppSelector(state => state.records[name]);

export const useToday = (): string => useAppSelector(state => state.status.today);
