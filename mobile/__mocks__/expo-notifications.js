/* global jest */
// A phone's notification centre for Jest, with the limits that expo-notifications documents.
import { Platform } from 'react-native';

const IOS_PENDING_LIMIT = 64;

export const AndroidImportance = { HIGH: 6 };
export const IosAuthorizationStatus = { PROVISIONAL: 3 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

/** What tests set and inspect. */
export const phone = {};
export const resetPhone = () =>
  Object.assign(phone, {
    permission: { granted: false, canAskAgain: true },
    userAllows: true,
    token: 'token-1',
    channels: new Set(),
    pending: new Map(),
    lastTap: null,
  });
resetPhone();

const lacksChannel = () => Platform.OS === 'android' && phone.channels.size === 0;
const subscribe = (name) => (listener) => {
  phone[name] = listener;
  return { remove: () => delete phone[name] };
};

export const setNotificationHandler = subscribe('handler');
export const addNotificationReceivedListener = subscribe('arrive');
export const addNotificationResponseReceivedListener = subscribe('tap');
export const getLastNotificationResponse = () => phone.lastTap;
export const clearLastNotificationResponse = () => void (phone.lastTap = null);

export const setNotificationChannelAsync = async (id) => void phone.channels.add(id);
export const getPermissionsAsync = async () => phone.permission;
export async function requestPermissionsAsync() {
  const prompts = phone.permission.canAskAgain && !lacksChannel();
  if (prompts) phone.permission = { granted: phone.userAllows, canAskAgain: false };
  return phone.permission;
}

export async function getDevicePushTokenAsync() {
  if (!phone.token || lacksChannel()) throw new Error('This device has no push token.');
  return { type: Platform.OS, data: phone.token };
}
export const unregisterForNotificationsAsync = jest.fn(async () => void (phone.token = null));

export const scheduleNotificationAsync = jest.fn(async (request) => {
  if (Platform.OS === 'ios' && request.trigger.date <= Date.now()) throw new Error('The date has passed.');
  const isFull = Platform.OS === 'ios' && phone.pending.size >= IOS_PENDING_LIMIT;
  if (!isFull || phone.pending.has(request.identifier)) phone.pending.set(request.identifier, request);
  return request.identifier;
});
export const getAllScheduledNotificationsAsync = async () => [...phone.pending.values()];
export const cancelScheduledNotificationAsync = async (id) => void phone.pending.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => phone.pending.clear();
export const dismissAllNotificationsAsync = jest.fn(async () => {});
