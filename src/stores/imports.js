// The file that is being imported, and what became of those before it, newest first.
//   current   { id, sentShare, fileCount, filesRead } or null; `fileCount` is null until known
//   results   the server's last word on each, with its `id`, `name` and any `refusal` by the phone
import { create } from 'zustand';

export const useImports = create(() => ({ current: null, results: [] }));
