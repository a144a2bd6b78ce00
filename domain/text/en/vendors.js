export default {
  vendorProblems: {
    unreachable: '{{vendor}} isn’t answering. Nothing is lost: Passada will keep trying.',
    nonsense: '{{vendor}} sent something that Passada couldn’t read. It will ask again later.',
    rateLimited: '{{vendor}} asked Passada to wait a while. The rest will follow by itself.',
    misconfigured:
      '{{vendor}} isn’t accepting Passada right now. The fault is on our side, so you needn’t reconnect.',
    expired:
      '{{vendor}} is turning Passada away. That may be an outage, so Passada will keep trying for some hours before it asks you to reconnect.',
    consentNeeded:
      '{{vendor}} is waiting for you to accept its terms. Do that in your {{vendor}} account, then sync again.',
  },
  vendorUnread: {
    workouts:
      'On {{date}}, {{vendor}} sent a workout that Passada couldn’t read. If one is missing, import its file or add it by hand.',
    files:
      'On {{date}}, a workout came from {{vendor}} with only its totals. For its route and heart rate, import its file.',
    readings:
      'On {{date}}, {{vendor}} sent sleep or other readings that Passada couldn’t read. To fill the gap, let its app share with your phone’s health store.',
  },
  watchGuide: {
    name: '{{title}}, {{minutes}} min',
    description:
      'From your Passada plan. Follow the pace or power where a step has one, and otherwise its heart rate band.',
    shortSteps: {
      walkIn: 'Warm-up walk',
      walkOut: 'Final walk',
      coolDown: 'Cool-down',
      quickFeet: 'Quick steps',
      spin: 'Pedal fast',
      racePace: 'Race pace',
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
