// The icons that stand for each sport, and for each change to the plan.

export const SPORT_ICONS = {
  run: 'run',
  walk: 'walk',
  cycle: 'bicycle',
  duathlon: 'swap-horizontal',
  strength: 'barbell',
  other: 'fitness',
};

export const CHANGE_ICONS = {
  move: 'swap-horizontal',
  skip: 'play-skip-forward',
  lessTime: 'time',
  swapSport: 'shuffle',
  easier: 'trending-down',
  harder: 'trending-up',
  ill: 'thermometer',
  pain: 'bandage',
  away: 'airplane',
  back: 'sunny',
};
