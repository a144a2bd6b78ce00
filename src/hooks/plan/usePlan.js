// This week's plan and the proposals that wait for the athlete.
import { useServerData } from '../useServer';

export const usePlan = () => useServerData(['plan'], '/v1/plan');
