import throttle from 'lodash.throttle';
import { useCallback, useEffect, useMemo } from 'react';
import { checkPermission, syncReminders } from '../store/actions/reminders';
import { useAppDispatch, useAppSelector, useRecord, useToday } from '../store/hooks';
import { selectStudyToday } from '../store/selectors/progress';
import { dayCounts } from '../study/streak';
import { useForegroundEffect } from './useForeground';
import { useOpenTab } from './useOpenTab';
import { useServices } from './useServices';

/** Every answer moves a card, and a sync is dozens of native calls, so those changes are gathered. */
const CARD_SYNC_MS = 30_000;

/** Keeps the waiting reminders in step with the records, and opens the right tab when one is tapped. */
export function useReminderSync(): void {
  const dispatch = useAppDispatch();
  const { reminders } = useServices();
  const openTab = useOpenTab();
  const settings = useRecord('settings');
  const today = useToday();
  const cards = useAppSelector(({ records }) => records.settings.reviewRemindOn && records.cards);
  const todayCounts = useAppSelector(state => dayCounts(selectStudyToday(state)));
  const permission = useAppSelector(state => state.status.permission);
  const syncSoon = useMemo(
    () => throttle(() => dispatch(syncReminders()), CARD_SYNC_MS, { leading: false }),
    [dispatch],
  );

  useEffect(() => {
    dispatch(syncReminders());
  }, [dispatch, settings, today, todayCounts, permission]);

  useEffect(() => {
    if (cards) syncSoon();
  }, [cards, syncSoon]);

  useForegroundEffect(
    useCallback(() => {
      dispatch(checkPermission(false));
      syncSoon();
      return syncSoon.flush;
    }, [dispatch, syncSoon]),
  );

  useEffect(() => {
    if (!settings.onboarded) return undefined;
    return reminders.onOpen(kind => (kind === 'review' ? openTab('Review', { segment: 'due' }) : openTab('Home')));
  }, [openTab, reminders, settings.onboarded]);
}
