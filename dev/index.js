// The dev entry: starts the same app, handing in stand-ins for what the device lacks.
import startApp from '../app/startApp';
import { adapters } from './phone/adapters';
import { clock, config, onClockMoved } from './phone/panel';

const services = startApp({ config, clock, ...adapters });

onClockMoved(services.cache.refresh);
