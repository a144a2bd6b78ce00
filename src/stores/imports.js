// How far each queued file has been sent, and what became of those that arrived, newest first.
import { create } from 'zustand';

export const useImports = create(() => ({ progress: {}, results: [] }));
