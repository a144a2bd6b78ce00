// The vendors whose accounts can be linked, and the devices that can't be yet.

export const VENDOR_IDS = ['vendorA', 'vendorB', 'vendorC'];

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
