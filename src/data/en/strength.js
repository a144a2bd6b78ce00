import exercises from './exercises';

const screens = {
  strength: {
    exercises: 'Exercises',
    sets: 'Sets each',
    time: 'Time',
    noEquipment: 'No equipment',
    reps: '{{reps}} reps',
    seconds: '{{seconds}} s',
    dose: '{{sets}} × {{set}}',
    doseEachSide: '{{sets}} × {{set}} each side',
    easier: 'Easier:',
    harder: 'Harder:',
    safety:
      'Choose the form that leaves you a couple of reps to spare, and stop if anything hurts.',
    start: 'Start guided session',
    again: 'Do it again',
    markDone: 'I did it without the timer',
    outcomes: { done: 'Done', partlyDone: 'Partly done', queued: 'Saved, pending upload' },
    otherDay:
      'This is planned for {{day}}. Done now, it is saved as today’s workout, and its report lets you count it for another day of this week.',
    noneTitle: 'No strength on this day',
    none: 'Your week shows which days have it. Strength joins the plan from three training days a week.',
    toWeek: 'See my week',
    places: {
      warmUp: 'Getting started',
      exercise: 'Exercise {{number}} of {{total}}',
      coolDown: 'Almost there',
    },
    timeLeft: '{{time}} left',
    sessionProgress: 'Session progress',
    set: 'Set {{set}} of {{sets}}',
    sides: { left: 'Left side', right: 'Right side' },
    phases: {
      warmUp: 'Loosen up',
      getReady: 'Get ready',
      work: 'Go',
      changeSide: 'Change sides',
      rest: 'Rest',
      coolDown: 'Breathe',
    },
    cues: {
      warmUp: 'Warm up: march on the spot.',
      getReady: 'Get ready: {{name}}.',
      count: '{{reps}} reps. Go.',
      hold: 'Hold for {{seconds}} seconds.',
      changeSide: 'Change sides.',
      rest: 'Rest.',
      coolDown: 'That was the last set. Cool down and breathe.',
    },
    mute: 'Turn voice cues off',
    unmute: 'Turn voice cues on',
    paused: 'Paused',
    pause: 'Pause',
    resume: 'Resume',
    skip: 'Skip',
    stepBack: 'Previous',
    leave: {
      title: 'End the session here?',
      message: 'The timer is paused. You can save the part that you have done.',
      stay: 'Keep going',
      save: 'Save and end',
      discard: 'Leave without saving',
    },
    partlyDone: 'It took under half the planned time, so your week shows it as partly done.',
    savedTitle: 'Nice work',
    saved: 'Your strength session is saved with your workouts.',
    savedOffline:
      'Your strength session is saved on this phone. It uploads when you’re back online.',
  },
};

export default [screens, exercises];
