// A clock that runs at normal speed but can be moved, for the dev server and the dev app alike.

export function createMovableClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    set(instant) {
      offsetMs = new Date(instant).getTime() - Date.now();
    },
    advance(ms) {
      offsetMs += ms;
    },
  };
}
