// The signed-in athlete's link to the health store, if they have connected it on this phone.
import { linkIn, useHealthLinks } from '../../stores/healthSync';
import { useSession } from '../../stores/session';

export function useHealthLink() {
  const athleteId = useSession((session) => session.athleteId);
  return linkIn(useHealthLinks(), athleteId);
}
