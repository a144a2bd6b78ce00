// Downloads an export straight to a file, however large, and offers it to the share sheet.
import { onlineManager } from '@tanstack/react-query';

import { failure } from '../../services/api';
import { useSession } from '../../stores/session';
import { isDiskFull } from '../storage';

const CODES_BY_STATUS = {
  401: 'signedOut',
  404: 'notFound',
  429: 'tooManyDownloads',
  500: 'unexpected',
  503: 'unavailable',
};

// The phone's downloader drops a refusal's body, and names only its status in its message.
function causeOf(error) {
  if (isDiskFull(error)) return 'phoneFull';
  if (!onlineManager.isOnline()) return 'unreachable';
  return CODES_BY_STATUS[/ (\d{3})\b/.exec(error.message)?.[1]] ?? 'downloadFailed';
}

export function createExports({ config, files, session }) {
  session.onEnd(() => files.forgetDownloads());

  return {
    async share({ path, name, mimeType }) {
      const { token } = useSession.getState();
      const request = {
        url: config.apiUrl + path,
        headers: { Authorization: `Bearer ${token}` },
        name,
      };
      const uri = await files.download(request).catch((error) => {
        const code = causeOf(error);
        if (code === 'signedOut') session.tokenRefused(token);
        throw failure(code);
      });
      await files.share(uri, { name, mimeType });
    },
  };
}
