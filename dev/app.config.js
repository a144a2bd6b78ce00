// The dev entry's Expo project: the app's own configuration, and where the dev panel is.
import { passadaConfig } from '../app.config.js';

const config = passadaConfig('../assets');

export default {
  ...config,
  extra: { ...config.extra, panel: JSON.parse(process.env.PASSADA_PANEL ?? '{}') },
};
