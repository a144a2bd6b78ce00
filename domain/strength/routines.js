// Each sport's two routines. A pair is the exercise to start with and the one that follows it.

export const ROUTINES = {
  run: [
    {
      focus: 'steadyStride',
      pairs: [
        ['squat', 'reverseLunge'],
        ['calfRaise', 'singleLegCalfRaise'],
        ['gluteBridge', 'singleLegBridge'],
        ['sideLyingLegRaise', 'sidePlank'],
        ['plank', 'mountainClimber'],
      ],
    },
    {
      focus: 'pushOff',
      pairs: [
        ['bentKneeCalfRaise', 'pogoHops'],
        ['splitSquat', 'sideLunge'],
        ['hipHinge', 'singleLegDeadlift'],
        ['donkeyKick', 'bridgeWalkout'],
        ['deadBug', 'hollowHold'],
      ],
    },
  ],
  walk: [
    {
      focus: 'sureFooting',
      pairs: [
        ['squat', 'splitSquat'],
        ['calfRaise', 'singleLegCalfRaise'],
        ['singleLegBalance', 'kneeDrive'],
        ['standingLegRaise', 'sideLyingLegRaise'],
        ['gluteBridge', 'singleLegBridge'],
      ],
    },
    {
      focus: 'tallPosture',
      pairs: [
        ['hipHinge', 'singleLegDeadlift'],
        ['toeRaise', 'bentKneeCalfRaise'],
        ['wallSit', 'sideLunge'],
        ['wallPushUp', 'plank'],
        ['birdDog', 'backExtension'],
      ],
    },
  ],
  cycle: [
    {
      focus: 'pedalPower',
      pairs: [
        ['squat', 'squatJump'],
        ['wallSit', 'splitSquat'],
        ['hipHinge', 'singleLegDeadlift'],
        ['gluteBridge', 'singleLegBridge'],
        ['plank', 'mountainClimber'],
      ],
    },
    {
      focus: 'saddleComfort',
      pairs: [
        ['standingLegRaise', 'sideLunge'],
        ['wallPushUp', 'pushUp'],
        ['birdDog', 'backExtension'],
        ['sideLyingLegRaise', 'sidePlank'],
        ['deadBug', 'hollowHold'],
      ],
    },
  ],
  duathlon: [
    {
      focus: 'runOffBike',
      pairs: [
        ['squat', 'squatJump'],
        ['splitSquat', 'reverseLunge'],
        ['calfRaise', 'singleLegCalfRaise'],
        ['gluteBridge', 'bridgeWalkout'],
        ['plank', 'mountainClimber'],
      ],
    },
    {
      focus: 'lastingForm',
      pairs: [
        ['bentKneeCalfRaise', 'pogoHops'],
        ['hipHinge', 'singleLegDeadlift'],
        ['wallPushUp', 'pushUp'],
        ['birdDog', 'backExtension'],
        ['sideLyingLegRaise', 'sidePlank'],
      ],
    },
  ],
};

/** For the last week before a race, in any sport: nothing here leaves a muscle sore. */
export const MOBILITY = ['legSwing', 'ankleRock', 'hamstringSweep', 'hipOpener', 'rockBack'];
