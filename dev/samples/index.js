// The sample athletes that the dev panel can create.

export const SAMPLES = [];
