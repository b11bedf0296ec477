/** The only file that imports notifee. */
import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type { Reminders } from '..';
import { REMINDER_KINDS, type Occurrence, type ReminderKind } from '../../study/reminders';
import { createTaps } from './taps';

const CHANNEL = { id: 'reminders', name: '学習のリマインダー', sound: 'default' };

/** notifee throws on a time that has passed by the moment it is asked. */
const LEAST_LEAD_MS = 5000;

const taps = createTaps();
let lastSync: Promise<void> = Promise.resolve();

const idOf = (kind: ReminderKind, { day }: Occurrence): string => `${kind}-${day}`;
const kindOf = (id = ''): ReminderKind | undefined => REMINDER_KINDS.find(kind => id.startsWith(`${kind}-`));

function create(kind: ReminderKind, occurrence: Occurrence): Promise<string> {
  const { at, title, body } = occurrence;
  return notifee.createTriggerNotification(
    {
      id: idOf(kind, occurrence),
      title,
      body,
      data: { at: String(at) },
      android: { channelId: CHANNEL.id, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
      ios: { sound: 'default' },
    },
    // The one alarm type that fires in Doze and needs no permission.
    { type: TriggerType.TIMESTAMP, timestamp: at, alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE } },
  );
}

/** Creating an id replaces it. Cancelling it first could race with that on Android. */
async function replace(kind: ReminderKind, occurrences: Occurrence[]): Promise<void> {
  const waiting = await notifee.getTriggerNotificationIds();
  const wanted = occurrences.filter(({ at }) => at > Date.now() + LEAST_LEAD_MS);
  const unwanted = waiting.filter(id => kindOf(id) === kind && !wanted.some(each => idOf(kind, each) === id));
  if (unwanted.length) await notifee.cancelTriggerNotifications(unwanted);
  if (wanted.length) await notifee.createChannel(CHANNEL);
  for (const occurrence of wanted) await create(kind, occurrence);
}

function replaceInTurn(kind: ReminderKind, occurrences: Occurrence[]): Promise<void> {
  lastSync = lastSync.catch(() => {}).then(() => replace(kind, occurrences));
  return lastSync;
}

function reportTap({ id, data }: Notification = {}): void {
  const kind = kindOf(id);
  // An id fires twice in a day when its time is moved, so the time is part of what tells two taps apart.
  if (kind) taps.report(`${id} ${data?.at}`, kind);
}

async function followEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) reportTap(detail.notification);
}

/** Called once as the bundle loads, since a tap can come before any screen, by any of three ways. */
export function registerReminderEvents(): void {
  notifee.onBackgroundEvent(followEvent);
  notifee.onForegroundEvent(followEvent);
  notifee.getInitialNotification().then(initial => reportTap(initial?.notification));
}

export const reminders: Reminders = {
  schedule: replaceInTurn,

  cancel: kind => replaceInTurn(kind, []),

  async permission({ ask }) {
    try {
      const { authorizationStatus } = await (ask ? notifee.requestPermission() : notifee.getNotificationSettings());
      const isAllowed = authorizationStatus >= AuthorizationStatus.AUTHORIZED;
      return isAllowed && !(await notifee.isChannelBlocked(CHANNEL.id)) ? 'granted' : 'denied';
    } catch {
      return 'denied';
    }
  },

  // notifee's own call does nothing on iOS.
  openSettings: () => (Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings()),

  onOpen: taps.listen,
};
