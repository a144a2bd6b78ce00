export default {
  bests: {
    fastest: 'Recorde nos {{kilometres}}\u00a0km',
    distances: { 21097: 'Melhor meia maratona', 42195: 'Melhor maratona' },
    farthest: 'Maior distância',
    longest: 'Maior duração',
    hilliest: 'Maior subida',
  },
};
