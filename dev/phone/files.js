// Stands in for the phone's folders and share sheet, with the browser's cache and downloads.
import axios from 'axios';
import { getDocumentAsync } from 'expo-document-picker';

const shelf = () => caches.open('imports');

export const files = {
  pick: async () => (await getDocumentAsync({ multiple: true })).assets ?? [],
  keep: async (id, picked) => (await shelf()).put(`/${id}`, new Response(picked.file)),
  async upload(id, { url, headers, signal, onProgress }) {
    const form = new FormData();
    form.append('file', await (await (await shelf()).match(`/${id}`)).blob(), `import-${id}`);
    const { status, data } = await axios.post(url, form, {
      headers,
      signal,
      responseType: 'text',
      validateStatus: null,
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    });
    return { status, body: data };
  },
  discard: async (id) => (await shelf()).delete(`/${id}`),

  async download({ url, headers }) {
    const reply = await fetch(url, { headers });
    if (!reply.ok) throw new Error(`The download was answered with ${reply.status}`);
    return URL.createObjectURL(await reply.blob());
  },
  share: async (href, { name }) =>
    Object.assign(document.createElement('a'), { href, download: name }).click(),
  forgetDownloads: async () => {},
};
