// The sample athletes that the dev panel can create, each in the middle of a season.

/**
 *   profile, race     what they answer in onboarding; the race is `inWeek` of their plan
 *   habit             `[weekday, sport, minutes, hard minutes]` for each workout of a week before it
 *   weeks, illInWeek  how long they have followed the plan, and when they had the flu
 *   easyMps           their easy speed in each sport
 */
export const SAMPLES = [
  {
    email: 'beginner@passada.example',
    description: 'A Brazilian with only a phone, in her fifth week of learning to run',
    profile: {
      birthDate: '1984-09-02',
      sport: 'run',
      goal: 'startRunning',
      daysPerWeek: 3,
      weightKg: 74,
      heightCm: 165,
      language: 'pt',
    },
    habit: [],
    weeks: 4,
    easyMps: { run: 2.1 },
  },
  {
    email: 'marathoner@passada.example',
    description: 'A marathoner with a watch and a goal time, back from the flu',
    profile: {
      birthDate: '1992-04-18',
      sport: 'run',
      goal: 'race',
      daysPerWeek: 5,
      weightKg: 70,
      heightCm: 174,
      maxHr: 188,
      restHr: 50,
      usualTime: '07:00',
    },
    race: { name: 'Porto Alegre Marathon', distanceM: 42_195, goalS: 12_600, inWeek: 18 },
    habit: [
      [0, 'run', 50],
      [1, 'run', 60, 24],
      [2, 'run', 50],
      [3, 'run', 60, 30],
      [5, 'run', 120],
    ],
    weeks: 8,
    illInWeek: 3,
    easyMps: { run: 3.05 },
    hasWatch: true,
  },
  {
    email: 'duathlete@passada.example',
    description: 'A duathlete with a power meter and a trainer, who counts in miles',
    profile: {
      birthDate: '1979-11-27',
      sport: 'duathlon',
      goal: 'race',
      daysPerWeek: 6,
      weightKg: 75,
      heightCm: 181,
      maxHr: 184,
      restHr: 52,
      thresholdPowerW: 245,
      units: 'imperial',
      theme: 'light',
    },
    race: { name: 'Lakeside Duathlon', legsM: [10_000, 40_000, 5000], inWeek: 13 },
    habit: [
      [0, 'cycle', 60, 20],
      [1, 'run', 65],
      [2, 'cycle', 55],
      [3, 'run', 45, 16],
      [5, 'cycle', 110],
      [6, 'run', 35],
    ],
    weeks: 5,
    easyMps: { run: 2.85, cycle: 7.6 },
    hasWatch: true,
  },
];
