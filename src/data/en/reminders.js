export default {
  reminders: {
    title: 'Reminders',
    askable: 'Passada needs your permission before it can remind you.',
    refused: 'Notifications are off for Passada, so no reminder will reach you.',
    allow: 'Allow notifications',
    switches: {
      sessions: 'Before a session',
      sessionsDetail: 'An hour before you usually train',
      greeting: 'Morning greeting',
      greetingDetail: 'Last night’s sleep, when a watch or band recorded it',
      review: 'Next week’s plan',
      reviewDetail: 'On Sunday, if it still waits for your approval',
    },
    usualTime: 'Usual session time',
    usualTimeHint: 'Planned sessions move to a new time once you approve it on This Week.',
    usualTimeNeeded: 'Choose a time to get this reminder.',
    wakeTime: 'Wake-up time',
    reviewTime: 'Time on Sunday',
    session: { title: 'Your session is at {{time}}', line: '{{name}} · {{duration}} · {{zone}}' },
    greeting: {
      title: 'Good morning',
      alone: 'You slept {{sleep}}.',
      usual: 'You slept {{sleep}}, about your normal.',
      more: 'You slept {{sleep}}, {{difference}} more than your normal.',
      less: 'You slept {{sleep}}, {{difference}} less than your normal.',
      close: 'Close the greeting',
    },
    review: {
      title: 'Next week is ready to review',
      body: 'Have a look before midnight. Nothing changes until you approve.',
    },
  },
};
