// Picks files, keeps them until they are uploaded, and hands downloads to the share sheet.
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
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
  /** Streams it from disk. React Native's own requests would hold all of it in memory on iOS. */
  upload: (id, { url, headers, signal, onProgress }) =>
    keptFile(id).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: 'application/octet-stream',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    }),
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
