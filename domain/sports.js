// The sports that an athlete can train for, and those that a workout can have.

export const ENDURANCE_SPORTS = ['run', 'walk', 'cycle'];
export const PROFILE_SPORTS = [...ENDURANCE_SPORTS, 'duathlon'];
export const WORKOUT_SPORTS = [...ENDURANCE_SPORTS, 'strength', 'other'];

export const sportsOf = (profileSport) =>
  profileSport === 'duathlon' ? ['run', 'cycle'] : [profileSport];
