export default {
  bests: {
    fastest: 'Fastest {{kilometres}}K',
    distances: { 21097: 'Fastest half marathon', 42195: 'Fastest marathon' },
    powers: {
      5: 'Best power for 5 seconds',
      60: 'Best power for a minute',
      300: 'Best power for 5 minutes',
      1200: 'Best power for 20 minutes',
      3600: 'Best power for an hour',
    },
    farthest: 'Longest distance',
    longest: 'Longest time',
    hilliest: 'Most ascent',
  },
};
