export default {
  fields: { confirm: 'Confirmation' },
  invalid: { deletionWord: 'Type {{word}} to delete your account.' },
  errors: {
    identityRefused: 'That sign-in could not be confirmed. Please try again.',
    providerNotOffered: 'That way of signing in is not available. Use your e-mail address instead.',
    providerUnreachable:
      'That sign-in can’t be checked right now. Try again in a moment, or use your e-mail address.',
  },
};
