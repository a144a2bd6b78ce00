// Downloads an export straight to a file, however large, and offers it to the share sheet.
import { ApiError } from '../../services/api';
import { useSession } from '../../stores/session';
import { currentText } from '../text';

export function createExports({ config, files, session }) {
  session.onEnd(() => files.forgetDownloads());

  return {
    async share({ path, name, mimeType }) {
      const headers = { Authorization: `Bearer ${useSession.getState().token}` };
      const uri = await files.download({ url: config.apiUrl + path, headers, name }).catch(() => {
        const message = currentText().t('errors.downloadFailed');
        throw new ApiError({ code: 'downloadFailed', message });
      });
      await files.share(uri, { name, mimeType });
    },
  };
}
