// How much room the phone has left.
import { Paths } from 'expo-file-system';

export const disk = { freeBytes: () => Paths.availableDiskSpace };
