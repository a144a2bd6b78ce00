// How the GPS is doing: 'finding', 'good', 'weak' or 'lost'.

const GOOD_ACCURACY_M = 15;
const WEAK_AFTER_S = 10;
const LOST_AFTER_S = 45;

export function createSignal(openedS) {
  let heardS = openedS;
  let accuracy = null;
  const isFresh = (nowS) => nowS - heardS < WEAK_AFTER_S;

  return {
    isFresh,

    hear(fix, nowS) {
      heardS = nowS;
      accuracy = fix.accuracy;
    },

    at(nowS) {
      if (nowS - heardS >= LOST_AFTER_S) return 'lost';
      if (accuracy === null) return 'finding';
      return isFresh(nowS) && accuracy <= GOOD_ACCURACY_M ? 'good' : 'weak';
    },
  };
}
