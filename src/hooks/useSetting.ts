import type { Settings } from '../data/records';
import { changeSettings } from '../store/actions/preferences';
import { useAppDispatch, useAppSelector } from '../store/hooks';

/** One setting, as the props of a control. */
export function useSetting<Name extends keyof Settings>(
  name: Name,
): { value: Settings[Name]; onChange: (value: Settings[Name]) => boolean } {
  const dispatch = useAppDispatch();
  return {
    value: useAppSelector(state => state.records.settings[name]),
    onChange: value => dispatch(changeSettings({ [name]: value })),
  };
}
