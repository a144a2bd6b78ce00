// The health cards by kind. Until there is a weight reading, the profile's weight takes its place.
import { bmiOf } from '@passada/domain/health/days';

import { useMe } from '../account/useMe';
import { useHealth } from './useHealth';
import { useQueuedReadings } from './useTypedReadings';

function profileCards({ weightKg, heightCm }) {
  const card = (kind, source, value) => ({ kind, source, value, trend: [], isFromProfile: true });
  return {
    weight: card('weight', 'manual', weightKg),
    bmi: card('bmi', 'calculated', bmiOf(weightKg, heightCm)),
  };
}

export function useHealthCards() {
  const query = useHealth();
  const profile = useMe().data?.profile;
  const cards = { ...(profile && profileCards(profile)), ...query.data?.cards };
  for (const reading of useQueuedReadings()) {
    const { at = '', trend = [], normal = null } = cards[reading.kind] ?? {};
    if (reading.at >= at) cards[reading.kind] = { ...reading, trend, normal };
  }
  return { query, cards };
}
