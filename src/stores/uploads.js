// What waits on this phone to be uploaded, for any athlete. `src/lib/uploads` changes it.
import { create } from 'zustand';

export const useUploads = create(() => ({ isLoaded: false, items: [] }));
