export default {
  bests: {
    fastest: 'Fastest {{kilometres}}K',
    distances: { 21097: 'Fastest half marathon', 42195: 'Fastest marathon' },
    farthest: 'Longest distance',
    longest: 'Longest time',
    hilliest: 'Most ascent',
  },
};
