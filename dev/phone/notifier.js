// Stands in for the phone's notifications: one that is due by the dev clock drops over the page.
import { clock, onClockMoved, switches } from './panel';

const STORAGE_KEY = 'notifier.scheduled';
const CHECK_MS = 1000;
const SHOWN_MS = 5000;

const tapListeners = new Set();
const scheduled = () => JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '[]');
const save = (items) => localStorage.setItem(STORAGE_KEY, JSON.stringify(items));
const without = (id) => scheduled().filter((item) => item.id !== id);

const tray = document.createElement('aside');
tray.ariaLabel = 'Notifications';
tray.style.cssText = 'position:fixed;inset:8px 8px auto;z-index:9999;display:grid;gap:6px';

function show({ title, body, opens }) {
  const banner = document.createElement('button');
  banner.style.cssText =
    'padding:12px 16px;border:0;border-radius:18px;background:#f8fafc;color:#0f172a;' +
    'font:15px/1.35 system-ui;text-align:left;white-space:pre-line;box-shadow:0 6px 24px #0008';
  banner.append(Object.assign(document.createElement('b'), { textContent: title }), `\n${body}`);
  banner.onclick = () => {
    banner.remove();
    tapListeners.forEach((listener) => listener(opens));
  };
  tray.append(banner);
  document.body.append(tray);
  // A hidden tab gets no frames, so the banner waits while the panel's tab is in front.
  requestAnimationFrame(() => setTimeout(() => banner.remove(), SHOWN_MS));
}

function showThoseDue() {
  for (const item of scheduled().filter(({ at }) => new Date(at) <= clock.now())) {
    save(without(item.id));
    show(item);
  }
}

setInterval(showThoseDue, CHECK_MS);
onClockMoved(showThoseDue);

const permission = async () => switches.getState().notifications;

export const notifier = {
  permission,
  requestPermission: permission,
  openSettings: async () => alert('Notifications are allowed or refused in the dev panel.'),
  scheduled: async () => scheduled(),
  schedule: async (item) => (item.at ? save([...without(item.id), item]) : show(item)),
  cancel: async (id) => save(without(id)),
  async clear() {
    save([]);
    tray.replaceChildren();
  },
  onTap(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
