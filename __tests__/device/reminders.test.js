/** notifee's own JavaScript runs here, with its validation. Only the native module under it is replaced. */
const NOW = Date.UTC(2027, 0, 7, 3);
const HOUR = 3_600_000;

const occurrence = (day, at = NOW + (day - 7) * 24 * HOUR + HOUR) => ({
  day: `2027-01-0${day}`,
  at,
  title: '学習の時間です',
  body: '本文',
});
const notificationOf = (id, at = NOW) => ({ id, data: { at: String(at) } });
const settle = () => new Promise(setImmediate);

function startOn(os) {
  jest.resetModules();
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  const { Linking, NativeModules, Platform } = require('react-native');
  const waiting = new Map();
  const native = {
    ANDROID_API_LEVEL: 36,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async (notification, trigger) =>
      waiting.set(notification.id, { notification, trigger }),
    ),
    getTriggerNotificationIds: async () => [...waiting.keys()],
    cancel: jest.fn(async ids => ids.forEach(id => waiting.delete(id))),
    cancelAllNotificationsWithIds: ids => native.cancel(ids),
    cancelTriggerNotificationsWithIds: ids => native.cancel(ids),
    getNotificationSettings: jest.fn(async () => ({ authorizationStatus: 1 })),
    requestPermission: jest.fn(async () => ({ authorizationStatus: 1 })),
    isChannelBlocked: jest.fn(async () => false),
    openNotificationSettings: jest.fn(),
    getInitialNotification: jest.fn(async () => null),
  };
  Platform.OS = os;
  NativeModules.NotifeeApiModule = native;
  return { ...require('../../src/services/device/reminders'), native, waiting, Linking };
}

describe.each(['android', 'ios'])('scheduling on %s', os => {
  test('each occurrence waits as a dated one-shot', async () => {
    const { reminders, waiting } = startOn(os);
    await reminders.schedule('daily', [occurrence(7), occurrence(8)]);
    expect([...waiting.keys()]).toEqual(['daily-2027-01-07', 'daily-2027-01-08']);
    expect(waiting.get('daily-2027-01-07')).toMatchObject({
      notification: { title: '学習の時間です', body: '本文', data: { at: String(NOW + HOUR) } },
      trigger: { timestamp: NOW + HOUR, repeatFrequency: -1 },
    });
  });

  test('a new plan cancels only the days it drops, and replaces the others', async () => {
    const { reminders, waiting, native } = startOn(os);
    await reminders.schedule('streak', [occurrence(7), occurrence(8)]);
    await reminders.schedule('streak', [{ ...occurrence(8), body: '新しい本文' }]);
    expect(native.cancel.mock.calls).toEqual([[['streak-2027-01-07']]]);
    expect([...waiting.values()].map(({ notification }) => notification.body)).toEqual(['新しい本文']);
  });

  test('cancelling one kind leaves the others waiting', async () => {
    const { reminders, waiting } = startOn(os);
    await reminders.schedule('daily', [occurrence(7)]);
    await reminders.schedule('review', [occurrence(7)]);
    await reminders.cancel('daily');
    expect([...waiting.keys()]).toEqual(['review-2027-01-07']);
  });

  test.each([-1, 0, 3000])('a time %d ms away is skipped and later days are kept', async lead => {
    const { reminders, waiting } = startOn(os);
    await reminders.schedule('daily', [occurrence(7, NOW + lead), occurrence(8)]);
    expect([...waiting.keys()]).toEqual(['daily-2027-01-08']);
  });

  test('switching off while a sync is under way leaves nothing waiting', async () => {
    const { reminders, waiting } = startOn(os);
    await Promise.all([reminders.schedule('daily', [occurrence(7), occurrence(8)]), reminders.cancel('daily')]);
    expect([...waiting.keys()]).toEqual([]);
  });

  test('a failed sync rejects and does not stop the next', async () => {
    const { reminders, waiting, native } = startOn(os);
    native.createTriggerNotification.mockRejectedValueOnce(new Error('not authorized'));
    await expect(reminders.schedule('daily', [occurrence(7)])).rejects.toThrow('not authorized');
    await reminders.schedule('review', [occurrence(7)]);
    expect([...waiting.keys()]).toEqual(['review-2027-01-07']);
  });
});

test('on Android a reminder has its channel and icon, opens the app, and needs no exact alarm', async () => {
  const { reminders, waiting, native } = startOn('android');
  const { AlarmType } = require('@notifee/react-native');
  await reminders.schedule('daily', [occurrence(7)]);
  const { notification, trigger } = waiting.get('daily-2027-01-07');
  const { channelId, pressAction, smallIcon } = notification.android;
  expect(native.createChannel).toHaveBeenCalledWith(expect.objectContaining({ id: channelId }));
  expect(require('node:fs').readdirSync('android/app/src/main/res/drawable')).toContain(`${smallIcon}.xml`);
  expect(pressAction.launchActivity).toBe('default');
  expect(trigger.alarmManager).toEqual({ type: AlarmType.SET_AND_ALLOW_WHILE_IDLE });
});

describe('permission', () => {
  test.each([
    ['not determined', 'denied', -1],
    ['denied', 'denied', 0],
    ['authorized', 'granted', 1],
    ['provisional', 'granted', 2],
  ])('%s reads as %s, without a prompt', async (_name, permission, authorizationStatus) => {
    const { reminders, native } = startOn('ios');
    native.getNotificationSettings.mockResolvedValue({ authorizationStatus });
    expect(await reminders.permission({ ask: false })).toBe(permission);
    expect(native.requestPermission).not.toHaveBeenCalled();
  });

  test('asking gives the answer to the prompt', async () => {
    const { reminders, native } = startOn('android');
    native.requestPermission.mockResolvedValueOnce({ authorizationStatus: 0 });
    expect(await reminders.permission({ ask: true })).toBe('denied');
    expect(await reminders.permission({ ask: true })).toBe('granted');
  });

  test('a blocked Android channel is a denial', async () => {
    const { reminders, native } = startOn('android');
    native.isChannelBlocked.mockResolvedValue(true);
    expect(await reminders.permission({ ask: false })).toBe('denied');
  });

  test('a prompt that fails is a denial, not a rejection', async () => {
    const { reminders, native } = startOn('android');
    native.requestPermission.mockRejectedValue(new Error('no activity'));
    expect(await reminders.permission({ ask: true })).toBe('denied');
  });

  test('iOS opens the settings of the app', () => {
    const { reminders, Linking } = startOn('ios');
    reminders.openSettings();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('Android opens the notification settings, whatever the button passes', () => {
    const { reminders, native } = startOn('android');
    reminders.openSettings({ nativeEvent: {} });
    expect(native.openNotificationSettings).toHaveBeenCalledWith(null);
  });
});

describe('taps', () => {
  async function launch(initial) {
    const { reminders, registerReminderEvents, native } = startOn('android');
    const { default: notifee, EventType } = require('@notifee/react-native');
    const spies = [jest.spyOn(notifee, 'onForegroundEvent'), jest.spyOn(notifee, 'onBackgroundEvent')];
    native.getInitialNotification.mockResolvedValue(initial ? { notification: initial } : null);
    registerReminderEvents();
    await settle();
    const [inForeground, inBackground] = spies.map(
      spy =>
        (notification, type = 'PRESS') =>
          spy.mock.calls[0][0]({ type: EventType[type], detail: { notification } }),
    );
    const opened = [];
    return { inForeground, inBackground, opened, listen: () => reminders.onOpen(kind => opened.push(kind)) };
  }

  test('a tap is reported from the foreground and from the background', async () => {
    const { inForeground, inBackground, opened, listen } = await launch();
    listen();
    await inForeground(notificationOf('review-2027-01-07'));
    await inBackground(notificationOf('streak-2027-01-07'));
    expect(opened).toEqual(['review', 'streak']);
  });

  test('the tap that launched the app waits for the first listener, and no later one hears it', async () => {
    const { opened, listen } = await launch(notificationOf('review-2027-01-07'));
    const stop = listen();
    stop();
    listen();
    expect(opened).toEqual(['review']);
  });

  test('a launch that is reported both ways opens once', async () => {
    const { inForeground, opened, listen } = await launch(notificationOf('review-2027-01-07'));
    listen();
    await inForeground(notificationOf('review-2027-01-07'));
    expect(opened).toEqual(['review']);
  });

  test('a reminder moved to later the same day can be tapped again', async () => {
    const { inBackground, opened, listen } = await launch();
    listen();
    await inBackground(notificationOf('daily-2027-01-07'));
    await inBackground(notificationOf('daily-2027-01-07', NOW + HOUR));
    expect(opened).toEqual(['daily', 'daily']);
  });

  test('of the taps made while nobody listens, the last is kept', async () => {
    const { inBackground, opened, listen } = await launch();
    const stop = listen();
    stop();
    await inBackground(notificationOf('daily-2027-01-07'));
    await inBackground(notificationOf('review-2027-01-07'));
    expect(opened).toEqual([]);
    listen();
    expect(opened).toEqual(['review']);
  });

  test('a delivery, a dismissal and a notification that is not a reminder open nothing', async () => {
    const { inBackground, opened, listen } = await launch();
    listen();
    await inBackground(notificationOf('daily-2027-01-07'), 'DELIVERED');
    await inBackground(notificationOf('daily-2027-01-07'), 'DISMISSED');
    await inBackground(notificationOf('other'));
    expect(opened).toEqual([]);
  });
});
