export default {
  fitness: {
    distances: { 5000: '5 km', 10000: '10 km', 21097: 'Half marathon', 42195: 'Marathon' },
    paces: {
      easy: 'Easy',
      steady: 'Steady',
      threshold: 'Threshold',
      interval: 'Intervals',
      repeat: 'Short repeats',
    },
  },
};
