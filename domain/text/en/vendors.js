export default {
  vendorProblems: {
    unreachable: '{{vendor}} isn’t answering. Nothing is lost: Passada will keep trying.',
    nonsense: '{{vendor}} sent something that Passada couldn’t read. It will ask again later.',
    rateLimited: '{{vendor}} asked Passada to wait a while. The rest will follow by itself.',
    misconfigured:
      '{{vendor}} isn’t accepting Passada right now. The fault is on our side, so you needn’t reconnect.',
    consentNeeded:
      '{{vendor}} is waiting for you to accept its terms. Do that in your {{vendor}} account, then sync again.',
  },
  watchGuide: {
    name: '{{title}}, {{minutes}} min',
    description: 'From your Passada plan. Keep your heart rate within each band.',
    shortSteps: {
      walkIn: 'Warm-up walk',
      walkOut: 'Final walk',
      coolDown: 'Cool-down',
      quickFeet: 'Quick steps',
      spin: 'Pedal fast',
    },
  },
  errors: {
    importRunning:
      'Your history is still arriving. Your first week will be ready to make in a moment.',
    vendorUnavailable: '{{vendor}} accounts can’t be linked at the moment.',
    vendorDown: '{{vendor}} isn’t answering properly. Please try again in a few minutes.',
    vendorConsentNeeded: 'Accept the terms in your {{vendor}} account first, then connect again.',
    linkLapsed:
      'That connection took too long, or wasn’t started from this account. Please connect again.',
    linkedElsewhere:
      'That {{vendor}} account is linked to another Passada account. Disconnect it there first.',
    badSignature: 'The signature is missing or wrong.',
  },
};
