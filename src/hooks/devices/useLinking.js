// Links an account: off to the vendor's consent page, and back with a ticket for our server.
import { useNavigation, useRoute } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../../context/services';
import { useServerChange } from '../useServer';

export function useLinking() {
  const { api, consentPage } = useServices();
  const navigation = useNavigation();
  // Android also hands the ticket to the navigator, even if it closed the app meanwhile.
  // So every ticket goes by way of the route, and is used once.
  const ticket = useRoute().params?.ticket;

  const finishing = useServerChange((_, given) => api.post('/v1/links', { ticket: given }));
  const { mutate: finish } = finishing;
  useEffect(() => {
    if (ticket) finish(ticket, { onSettled: () => navigation.setParams({ ticket: undefined }) });
  }, [finish, navigation, ticket]);

  const asking = useMutation({
    async mutationFn(vendor) {
      finishing.reset();
      const { url } = await api.post(`/v1/links/${vendor}/consent`);
      const returnedTo = await consentPage.open(url);
      const given = returnedTo && new URL(returnedTo).searchParams.get('ticket');
      if (given) navigation.setParams({ ticket: given });
    },
  });

  return {
    connect: asking.mutate,
    vendor: asking.variables,
    isBusy: asking.isPending || finishing.isPending,
    error: asking.error ?? finishing.error,
  };
}
