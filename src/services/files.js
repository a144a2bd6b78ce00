// Picks files, keeps them until they are uploaded, and hands downloads to the share sheet.
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

// iOS moves the app's folder on an update, so a kept file is found by its id and not by its path.
const keptFile = (id) => new File(Paths.document, `import-${id}`);
const downloads = () => new Directory(Paths.cache, 'downloads');

function remove(entry) {
  if (entry.exists) entry.delete();
}

export const files = {
  async pick() {
    // Phones know no media type for FIT or TCX, so any filter would grey those files out.
    const { assets } = await getDocumentAsync({ multiple: true });
    return assets ?? [];
  },
  /** The picker leaves its copy in the cache, which the system may empty. */
  keep: (id, picked) => new File(picked.uri).move(keptFile(id)),
  formPart: async (id, name) => ({ uri: keptFile(id).uri, name, type: 'application/octet-stream' }),
  discard: async (id) => remove(keptFile(id)),

  async download({ url, headers, name }) {
    remove(downloads());
    downloads().create();
    const { uri } = await File.downloadFileAsync(url, new File(downloads(), name), { headers });
    return uri;
  },
  share: (uri, { mimeType }) => shareAsync(uri, { mimeType }),
  forgetDownloads: async () => remove(downloads()),
};
