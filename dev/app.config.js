// The dev entry's Expo project, with the app's own configuration.
import { passadaConfig } from '../app.config.js';

export default passadaConfig('../assets');
