export default {
  signIn: {
    title: 'Sign in or join',
    emailHint: 'We’ll send you a code. There is no password.',
    sendCode: 'Send code',
    checkMail: 'Check your e-mail',
    sent: 'We sent a code to {{email}}.',
    sentAgain: 'We sent a new code to {{email}}.',
    code: 'Six-digit code',
    submit: 'Sign in',
    resend: 'Send a new code',
    changeEmail: 'Change e-mail',
    slow: 'This is taking longer than usual. Trying once more…',
    ended: {
      expired: 'You were signed out. Sign in again to carry on; nothing you recorded is lost.',
      deleted: 'Your account and all its data were deleted.',
    },
  },
  onboarding: {
    progress: 'Step {{step}} of {{steps}}',
    finish: 'Finish',
    offline: 'You’re offline. You can answer now, and finish once you’re connected.',
    body: {
      title: 'About you',
      intro: 'Your age sets your heart rate zones, and your weight the calories you burn.',
    },
    sport: { title: 'Your sport', intro: 'What should your plan be for? You can change it later.' },
    schedule: { title: 'Your week', intro: 'Pick what you can keep up in an ordinary week.' },
    fitness: {
      title: 'Where you are now',
      intro: 'All of this is optional. Leave out what you don’t know.',
      recent: 'Your sport in the last month',
      recentHint: 'Just starting? Leave both empty for a gentle first week.',
    },
    storage: {
      title: 'Your workouts',
      intro:
        'Where are your workouts stored? Recording with the phone always works, and you can add sources later.',
    },
    consent: {
      title: 'Your data',
      intro: 'Here is what happens to it.',
      copy: 'Your Passada account keeps a copy of your workouts, routes and health readings, whichever source they come from.',
      model:
        'When you chat with the coach, your message and the figures it needs go to a language model. Your e-mail address and routes never do.',
      use: 'Your data is used only for your training and health, and is never sold. You can export or delete it at any time.',
      medical: 'Passada is not a medical device. Its bands and warnings are for information only.',
      agree: 'I agree to this use of my data',
    },
  },
  profile: {
    feet: 'Height, feet',
    inches: 'Height, inches',
    heartRate: 'Heart rate',
    maxHrHint: 'Left empty, we use {{estimate}}, estimated from your age.',
    restHrHint: 'Left empty, we use your watch’s readings, or assume 60 bpm.',
    daysHint: 'Strength sessions count within these days.',
    weekdaysHint: 'Optional. With none picked, Passada spreads them out.',
    usualTimeHint: 'Optional. With a time, you can be reminded an hour before.',
    sports: {
      run: { label: 'Running', detail: 'From run-walk to the marathon' },
      walk: { label: 'Walking', detail: 'A steady habit, with no hard days' },
      cycle: { label: 'Cycling', detail: 'Road, trail or turbo trainer' },
      duathlon: { label: 'Duathlon', detail: 'Runs and rides in one plan' },
    },
    storage: {
      phone: { label: 'Phone recording only', detail: 'Record with GPS. No watch needed.' },
      healthStore: {
        label: 'Health store',
        detail: 'Any watch that writes to Apple Health or Health Connect',
      },
      linked: { label: 'Linked accounts', detail: 'Polar, WHOOP or Suunto' },
    },
  },
  preferences: {
    dark: 'Dark',
    light: 'Light',
    system: 'System',
    en: 'English',
    pt: 'Português',
    metric: 'Metric',
    imperial: 'Imperial',
  },
};
