// The vendors whose accounts can be linked, and the devices that can't be yet.

/** Each vendor's id, which is how the API and the stored records know it. */
export const VENDORS = { polar: 'vendorA', whoop: 'vendorB', suunto: 'vendorC' };

export const VENDOR_IDS = Object.values(VENDORS);

/** Such as 'polar'. Null for a source that is no vendor. */
export const vendorNameOf = (source) =>
  Object.keys(VENDORS).find((name) => VENDORS[name] === source) ?? null;

/** Where a vendor's consent page ends up, by way of our server. */
export const LINK_RETURN_URL = 'passada://devices';

export const UNSUPPORTED_COMPUTERS = [
  'Garmin Edge',
  'Wahoo ELEMNT',
  'Hammerhead Karoo',
  'Bryton Rider',
  'iGPSPORT',
  'Magene',
];
