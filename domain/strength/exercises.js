// The exercises, none of which needs equipment, with the range that each one's sets grow through.

const counted = (from, to, secondsEach = 3) => ({ reps: { from, to }, secondsEach });
const held = (from, to) => ({ holdS: { from, to } });
const eachSide = (dose) => ({ ...dose, eachSide: true });

export const EXERCISES = {
  squat: counted(10, 15),
  wallSit: held(20, 45),
  splitSquat: eachSide(counted(6, 10)),
  reverseLunge: eachSide(counted(6, 10, 4)),
  sideLunge: eachSide(counted(6, 10, 4)),
  squatJump: counted(6, 10),
  hipHinge: counted(10, 15),
  singleLegDeadlift: eachSide(counted(6, 10, 4)),
  calfRaise: counted(12, 20, 2),
  bentKneeCalfRaise: counted(12, 20, 2),
  singleLegCalfRaise: eachSide(counted(8, 15, 2)),
  toeRaise: counted(12, 20, 2),
  pogoHops: counted(15, 30, 1),
  singleLegBalance: eachSide(held(20, 35)),
  kneeDrive: eachSide(counted(8, 12)),
  standingLegRaise: eachSide(counted(8, 12)),
  sideLyingLegRaise: eachSide(counted(8, 12)),
  gluteBridge: counted(10, 15),
  singleLegBridge: eachSide(counted(6, 12)),
  bridgeWalkout: counted(4, 7, 7),
  donkeyKick: eachSide(counted(8, 12)),
  plank: held(20, 45),
  sidePlank: eachSide(held(15, 35)),
  deadBug: counted(8, 14, 4),
  birdDog: counted(8, 14, 4),
  hollowHold: held(15, 35),
  mountainClimber: counted(12, 24, 2),
  backExtension: counted(8, 14),
  wallPushUp: counted(8, 15),
  pushUp: counted(5, 12),
  legSwing: eachSide(counted(10, 10, 2)),
  ankleRock: eachSide(counted(8, 8)),
  hamstringSweep: eachSide(counted(6, 6, 4)),
  hipOpener: eachSide(held(25, 25)),
  rockBack: counted(8, 8, 4),
};
