// The stand-ins for the three vendors.
import { polar } from './polar.js';
import { startVendor } from './server.js';
import { suunto } from './suunto.js';
import { whoop } from './whoop.js';

export const VENDOR_STAND_INS = {
  polar: (stack) => startVendor(polar, stack),
  whoop: (stack) => startVendor(whoop, stack),
  suunto: (stack) => startVendor(suunto, stack),
};
