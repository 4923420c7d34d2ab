import * as Haptics from 'expo-haptics';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { deliverMessage } from '../api/chat';
import { startSender } from '../api/sender';
import type { MessageRequest } from '../lib/shared';

async function deliverAndAnnounce(request: MessageRequest): Promise<void> {
  const reply = (await deliverMessage(request)).findLast(({ role }) => role === 'assistant');
  if (!reply) return;
  AccessibilityInfo.announceForAccessibility(reply.text);
  if (reply.actionJson?.card) void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}

export const useSender = () => useEffect(() => startSender(deliverAndAnnounce), []);
