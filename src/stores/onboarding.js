// The answers so far, so that closing the app during onboarding loses none.
import { createPersistedStore } from './persisted';

/** `isSaving` holds from the first request of Finish until the last has arrived. */
export const NOT_ONBOARDING = { step: null, answers: null, isSaving: false };

export const useOnboardingDraft = createPersistedStore('onboarding', NOT_ONBOARDING);
