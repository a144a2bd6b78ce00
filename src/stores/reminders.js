// Which reminders this phone gives and when, and whether it is allowed to.
import { create } from 'zustand';

import { createPersistedStore } from './persisted';

export const useReminderSettings = createPersistedStore('reminderSettings', {
  sessions: true,
  greeting: true,
  review: true,
  wakeTime: '07:00',
  reviewTime: '18:00',
});

/** What must happen only once: the permission dialog, and each date's greeting. */
export const useReminderMarks = createPersistedStore('reminderMarks', {
  hasAsked: false,
  lastGreetingId: null,
  greetingClosedOn: null,
});

/** 'granted', 'askable' or 'refused', once the phone has answered. */
export const useNotificationPermission = create(() => ({ permission: null }));
