// The native half of react-native-notify-kit. Its JavaScript half, with its checks, runs as it is.
import { Platform } from 'react-native';

const STATUS = { notDetermined: -1, denied: 0, authorized: 1 };
const INEXACT_ALARMS = [0, 1];

let status, answer, channels, waiting;

export const notifications = {
  /** How the user answers the system's prompt. Untold, they refuse. */
  willAllow: () => (answer = STATUS.authorized),
  allowInSettings: () => (status = STATUS.authorized),
  /** When each notification that the phone would show is due, earliest first. */
  get due() {
    const shows = ({ android }) => Platform.OS === 'ios' || channels.has(android.channelId);
    return [...waiting.values()]
      .filter(({ notification }) => status === STATUS.authorized && shows(notification))
      .map(({ trigger }) => new Date(trigger.timestamp))
      .sort((a, b) => a - b);
  },
  reset() {
    [status, answer] = [STATUS.notDetermined, STATUS.denied];
    [channels, waiting] = [new Set(), new Map()];
  },
};

/** Android does not tell "never asked" from "refused". */
const settings = async () => ({
  authorizationStatus: Platform.OS === 'android' ? Math.max(status, STATUS.denied) : status,
  [Platform.OS]: {},
});

export const notificationModule = {
  getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
  addListener() {},
  removeListeners() {},
  getNotificationSettings: settings,
  requestPermission() {
    if (status === STATUS.notDetermined) status = answer;
    return settings();
  },
  createChannel: async ({ id }) => void channels.add(id),
  cancelAllNotifications: async () => waiting.clear(),
  async createTriggerNotification(notification, trigger) {
    if (Platform.OS === 'android' && !INEXACT_ALARMS.includes(trigger.alarmManager.type)) {
      throw new Error('The app does not declare SCHEDULE_EXACT_ALARM');
    }
    waiting.set(notification.id, { notification, trigger });
  },
};
