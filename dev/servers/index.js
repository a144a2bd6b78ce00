// The stand-ins for outside servers that `npm run dev` and the browser tests start, besides mail.

export const STAND_INS = {};
