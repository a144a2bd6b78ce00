// The icon that stands for each sport.

export const SPORT_ICONS = {
  run: 'walk',
  walk: 'footsteps',
  cycle: 'bicycle',
  duathlon: 'swap-horizontal',
  strength: 'barbell',
  other: 'fitness',
};
