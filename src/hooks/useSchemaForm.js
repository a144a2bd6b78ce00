// A react-hook-form form that is checked by the same yup schema as its route.
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

import { useServices } from '../context/services';
import { useToday } from './useToday';

export function useSchemaForm(schema, defaultValues) {
  const { clock } = useServices();
  const today = useToday();
  return useForm({
    defaultValues,
    resolver: yupResolver(schema, undefined, { mode: 'sync' }),
    context: { now: clock.now(), todayIn: () => today },
  });
}
