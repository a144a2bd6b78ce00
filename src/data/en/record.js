import cues from './cues';
import sensors from './sensors';

const record = {
  mapCredit: { mapbox: '© Mapbox', openStreetMap: '© OpenStreetMap', improve: 'Improve this map' },
  record: {
    choose: 'What are you doing today?',
    planned: 'Planned for today',
    orFree: 'Or go at your own pace',
    guided: '{{time}}, guided by audio cues',
    privacy: 'Location is on only from Start to Finish. You can lock the phone and put it away.',
    offline: 'You’re offline. Recording works as usual, and the workout is uploaded later.',
    openSky: 'Your route appears as soon as GPS finds you. Open sky helps.',
    start: 'Start',
    pause: 'Pause',
    resume: 'Resume',
    finish: 'Finish',
    lap: 'Lap',
    lapNumber: 'Lap {{number}}',
    nextStep: 'Next step',
    nextLeg: 'Next leg',
    extend: '1 min',
    extendSpoken: 'Add 1 min',
    showMap: 'Show the map',
    showTarget: 'Show the target',
    lock: 'Lock the screen',
    locked: 'The screen is locked',
    unlock: 'Hold to unlock',
    goesOn: 'Next leg saves this part and starts the one after it.',
    notSaved:
      'There’s no room to save your workout. Free some space or go online, then tap Finish again.',
    status: {
      recording: 'Time',
      paused: 'Paused',
      autoPaused: 'Auto-paused',
      finished: 'Finished',
    },
    signal: {
      finding: 'Finding GPS',
      good: 'GPS good',
      weak: 'GPS weak',
      lost: 'No GPS',
      indoors: 'Indoors',
    },
    notice: { title: 'Recording your workout', body: 'Open Passada to pause or finish.' },
    figures: {
      distance: 'Distance',
      pace: 'Pace',
      pace_cycle: 'Speed',
      average: 'Average',
      heartRate: 'Heart rate',
      power: 'Power',
      cadence: 'Cadence',
    },
    step: {
      repetition: '{{name}} {{at}} of {{of}}',
      next: 'Next: {{comes}}',
      last: 'The last step',
    },
    allDone: {
      title: 'Session complete',
      message: 'Well done. Pause to finish when you’re ready.',
    },
    legDone: { title: 'This part is done', message: 'Tap Next leg as you set off.' },
    aim: {
      measuring: 'Measuring…',
      close: 'Close',
      gentle: 'Nice and easy',
      feel: 'Go by feel',
      treadmill: 'Treadmill speed',
      speed: { on: 'On pace', above: 'Too fast', below: 'Too slow' },
      power: { on: 'On target', above: 'Too hard', below: 'Too light' },
      heart: { on: 'On target', above: 'Above target', below: 'Below target' },
    },
    race: {
      guided: '{{sport}} · {{distance}} in {{time}}',
      until: 'To the {{distance}} mark · {{standing}}',
      onPlan: 'On plan',
      ahead: '{{time}} ahead of plan',
      behind: '{{time}} behind plan',
    },
    indoors: {
      run: 'Run indoors',
      walk: 'Walk indoors',
      cycle: 'Ride indoors',
      detail: 'On a treadmill, with no location',
      detail_cycle: 'On a trainer, with no location',
      staysOn: 'The screen stays on. Keep Passada in front to hear every cue.',
    },
    distance: {
      title: 'How far did you go?',
      hint: 'What the treadmill shows. You can leave it empty.',
      hint_cycle: 'What the trainer shows. You can leave it empty.',
      save: 'Save workout',
    },
    discard: {
      action: 'Discard',
      title: 'Discard this recording?',
      message: 'Its time, route and heart rate will be erased. This can’t be undone.',
      confirm: 'Discard recording',
    },
    warnings: {
      denied: {
        title: 'Passada needs your location',
        message:
          'It measures your distance, pace and route, and only while you record. Allow it in your phone’s settings.',
      },
      approximate: {
        title: 'Turn on precise location',
        message: 'An approximate location can’t measure distance or pace.',
      },
      off: {
        title: 'Location is switched off',
        message: 'Turn it on so that Passada can measure your distance, pace and route.',
      },
      silent: {
        title: 'No GPS signal',
        message: 'The recording goes on, and distance catches up when the signal returns.',
      },
      diskLow: {
        title: 'Your phone is almost full',
        message: 'Free some space, so that there is room to save your workout.',
      },
      diskFull: {
        title: 'Your phone is full',
        message: 'Nothing is lost yet. Free some space now, without closing Passada.',
      },
      recovered: {
        title: 'Your recording is safe',
        message: 'Passada was closed for a while. That time doesn’t count.',
      },
      recoveredIndoors: {
        title: 'Your recording is safe',
        message: 'Passada was closed for a while, and the clock went on.',
      },
    },
    settings: {
      cues: 'Audio cues',
      autoPause: { title: 'Auto-pause', detail: 'Stops the clock while you stand still' },
      keepAwake: { title: 'Keep the screen on', detail: 'Recording also works with it locked' },
      stepCues: { title: 'Each step', detail: 'What to do next in a guided session' },
      splitCues: {
        title_metric: 'Each kilometre',
        title_imperial: 'Each mile',
        detail: 'Your time, and your pace or speed',
      },
      paceCues: { title: 'Pace and power', detail: 'When you are clearly off the step’s target' },
      fuelCues: { title: 'Time to eat', detail: 'On long sessions and in long races' },
      heartCues: { title: 'Heart rate', detail: 'When it stays outside the step’s band' },
    },
  },
};

export default [record, cues, sensors];
