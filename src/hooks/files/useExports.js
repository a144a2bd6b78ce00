// Shares a file from the server, such as a workout as GPX or the whole account as a ZIP.
import { useMutation } from '@tanstack/react-query';

import { useServices } from '../../context/services';
import { useToday } from '../useToday';

/** Takes `{ path, name, mimeType }`. */
export function useShare(file) {
  const { fileExports } = useServices();
  return useMutation({ mutationFn: () => fileExports.share(file) });
}

export const useExportGpx = ({ id, date }) =>
  useShare({
    path: `/v1/workouts/${id}/gpx`,
    name: `passada-${date}.gpx`,
    mimeType: 'application/gpx+xml',
  });

export const useExportAccount = () =>
  useShare({
    path: '/v1/me/export',
    name: `passada-${useToday()}.zip`,
    mimeType: 'application/zip',
  });
