// The GPS error of a folder of traces: what each `.noisy.json` adds to its clean twin.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

function errorsOf(folder, name) {
  const pointsIn = (file) => JSON.parse(readFileSync(path.join(folder, file))).points;
  const noisy = new Map(pointsIn(name).map((fix) => [fix.t, fix]));
  const clean = pointsIn(name.replace('.noisy', ''));
  // Only a trace with a fix each second shows how the error changes from one second to the next.
  if (clean.length < 0.8 * clean.at(-1).t) return [];
  const errorAt = ({ t, lat, lon, alt }) => {
    const fix = noisy.get(t);
    if (!fix) return null;
    const east = (fix.lon - lon) * Math.cos((lat * Math.PI) / 180);
    return { north: fix.lat - lat, east, alt: fix.alt - alt, accuracy: fix.accuracy };
  };
  return [clean.map(errorAt)];
}

/** Gives `(fixes, seed)`, which lays one trace's drift, jumps and dropouts over the fixes. */
export function traceNoise(folder) {
  const traces = readdirSync(folder)
    .filter((name) => name.endsWith('.noisy.json'))
    .flatMap((name) => errorsOf(folder, name));
  return (fixes, seed) => {
    const errors = traces[seed % traces.length];
    return fixes.flatMap((fix) => {
      // There and back, so that a long workout meets no seam.
      const place = (seed * 977 + fix.t) % (2 * errors.length);
      const error = errors[Math.min(place, 2 * errors.length - 1 - place)];
      if (error === null) return [];
      const lon = fix.lon + error.east / Math.cos((fix.lat * Math.PI) / 180);
      return {
        ...fix,
        lat: fix.lat + error.north,
        lon,
        alt: fix.alt + error.alt,
        accuracy: error.accuracy,
      };
    });
  };
}
