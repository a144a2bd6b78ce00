// The signed-in athlete's link to the health store, if they have connected it on this phone.
import { useHealthLinks } from '../../stores/healthSync';
import { useSession } from '../../stores/session';

export function useHealthLink() {
  const athleteId = useSession((session) => session.athleteId);
  return useHealthLinks(({ links }) => links[athleteId]);
}
