// Opens a vendor's consent page in the phone's own sign-in browser.
import { LINK_RETURN_URL } from '@passada/domain/devices/catalogue';
import { openAuthSessionAsync } from 'expo-web-browser';

export const consentPage = {
  /** Gives the address that the page returned to, or null if the athlete closed it. */
  async open(url) {
    const result = await openAuthSessionAsync(url, LINK_RETURN_URL);
    return result.type === 'success' ? result.url : null;
  },
};
