// Who is signed in on this phone. `src/lib/session.js` changes it.
import { create } from 'zustand';

export const useSession = create(() => ({
  isRestored: false,
  token: null,
  athleteId: null,
  endReason: null,
}));
