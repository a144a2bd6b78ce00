export default {
  coach: {
    ask: 'Ask your coach',
    send: 'Send',
    thread: 'Conversation with your coach',
    thinking: 'Reading your records…',
    slow: 'The coach is slower than usual. If it doesn’t answer, your message will be kept.',
    offline: 'You’re offline. You can write now, and send when you’re back.',
    seekCare: 'Seek medical care',
    change: 'Change my week',
    welcome: {
      title: 'Let’s talk training',
      message:
        'Every figure I give comes from your own records, and your plan changes only when you approve.',
      notMedical: 'The coach is an AI. It doesn’t diagnose or replace a doctor.',
    },
    questions: {
      run: 'How was my last run?',
      walk: 'How was my last walk?',
      cycle: 'How was my last ride?',
      today: 'What should I do today?',
      change: 'Why did my week change?',
      lessTime: 'I only have 20 minutes today',
      sleep: 'How did I sleep?',
    },
    about: { workout: 'How did this workout go?', proposal: 'Why do you propose this?' },
    voice: {
      open: 'Talk to your coach',
      close: 'Close voice mode',
      endTurn: 'I’ve finished speaking',
      skipReply: 'Skip this reply',
      failed: 'Something went wrong, so I’ve paused. Tap the microphone to try again.',
      starting: { title: 'Getting ready…', hint: 'Your audio is never kept.' },
      listening: { title: 'Listening…', hint: 'Pause when you’re done. Your audio is never kept.' },
      thinking: { title: 'Thinking…', hint: 'The microphone is off.' },
      speaking: { title: 'Speaking…', hint: 'I’ll listen again when I finish. Tap to skip.' },
      paused: { title: 'Paused', hint: 'The microphone is off. Tap it to talk.' },
      denied: {
        title: 'The microphone is blocked',
        hint: 'Allow it in your phone’s settings. Passada listens only in voice mode.',
      },
    },
  },
};
