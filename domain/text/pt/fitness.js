export default {
  fitness: {
    distances: { 5000: '5 km', 10000: '10 km', 21097: 'Meia maratona', 42195: 'Maratona' },
    paces: {
      easy: 'Leve',
      steady: 'Moderado',
      threshold: 'Limiar',
      interval: 'Intervalado',
      repeat: 'Tiros curtos',
    },
  },
};
