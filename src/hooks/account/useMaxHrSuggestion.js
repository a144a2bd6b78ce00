// A higher maximum heart rate that workouts show. Nothing changes until the athlete says yes.
import { usePreferences } from '../../stores/preferences';
import { useServerData } from '../useServer';
import { useChangeProfile } from './useMe';

export function useMaxHrSuggestion() {
  const found = useServerData(['me', 'maxHr'], '/v1/me/max-heart-rate').data?.suggestion ?? null;
  const declinedPeak = usePreferences((preferences) => preferences.declinedPeak);
  const change = useChangeProfile();
  return {
    suggestion: found === null || found.workoutId === declinedPeak ? null : found,
    change,
    accept: () => change.mutate({ maxHr: found.maxHr }),
    decline: () => usePreferences.setState({ declinedPeak: found.workoutId }),
  };
}
