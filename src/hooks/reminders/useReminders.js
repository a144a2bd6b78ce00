// For as long as the tabs are open: keeps reminders in step with the plan, and answers their taps.
import { useEffect } from 'react';

import { useServices } from '../../context/services';
import { useNotificationPermission, useReminderMarks } from '../../stores/reminders';
import { useMe } from '../account/useMe';
import { useHealth } from '../health/useHealth';
import { usePlan } from '../plan/usePlan';
import { useQueued } from '../workouts/useUploadQueue';

function openWhenReady(navigation, { screen, params }) {
  const open = () => navigation.navigate(screen, params, { pop: true });
  if (navigation.isReady()) return open();
  const stopWaiting = navigation.addListener('ready', () => {
    stopWaiting();
    open();
  });
}

export function useReminders() {
  const { navigation, notifier, reminders } = useServices();
  const { data: plan, dataUpdatedAt } = usePlan();
  const health = useHealth().data;
  const profile = useMe().data?.profile;
  const queued = useQueued('workout');
  const { permission } = useNotificationPermission();
  const hasAsked = useReminderMarks((marks) => marks.hasAsked);

  useEffect(() => {
    if (plan && health && profile) reminders.follow({ plan, health, profile, queued });
  }, [reminders, plan, health, profile, queued, dataUpdatedAt]);

  // The dialog waits for the first week, when there is something to be reminded of.
  const shouldAsk = Boolean(plan?.week) && permission === 'askable' && !hasAsked;
  useEffect(() => {
    if (shouldAsk) reminders.askPermission();
  }, [reminders, shouldAsk]);

  useEffect(
    () => notifier.onTap((opens) => openWhenReady(navigation, opens)),
    [navigation, notifier],
  );
}
