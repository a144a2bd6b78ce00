// A notifier that records what is scheduled and shown, and lets a test tap it.

export function createRecordingNotifier(permission = 'granted') {
  const notifier = {
    pending: new Map(),
    shown: [],
    launchedBy: null,
    permission: async () => permission,
    requestPermission: jest.fn(async () => (permission = 'granted')),
    openSettings: jest.fn(),
    scheduled: async () => [...notifier.pending.values()],
    schedule: jest.fn(async (item) =>
      item.at ? notifier.pending.set(item.id, item) : notifier.shown.push(item),
    ),
    cancel: async (id) => notifier.pending.delete(id),
    clear: async () => notifier.pending.clear(),
    onTap(listener) {
      notifier.tap = (item) => listener(item.opens);
      if (notifier.launchedBy) notifier.tap(notifier.launchedBy);
      return () => delete notifier.tap;
    },
  };
  return notifier;
}
