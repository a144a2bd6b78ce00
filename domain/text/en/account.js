export default {
  fields: { confirm: 'Confirmation' },
  invalid: { deletionWord: 'Type {{word}} to delete your account.' },
  export: {
    readme: [
      'This is everything that your Passada account holds.',
      '',
      'json/           every record, a file for each table',
      'json/samples/   the positions, heart rates and other samples of each workout',
      'csv/            the same tables, for a spreadsheet',
      'routes/         a GPX file for each workout with a route, which other apps can import',
      '',
      'Units are metric and times are UTC. The keys to your account and to linked accounts are left out.',
    ].join('\n'),
  },
  errors: {
    identityRefused: 'That sign-in could not be confirmed. Please try again.',
    providerNotOffered: 'That way of signing in is not available. Use your e-mail address instead.',
    providerUnreachable:
      'That sign-in can’t be checked right now. Try again in a moment, or use your e-mail address.',
  },
};
