export default {
  bests: {
    fastest: 'Recorde nos {{kilometres}}\u00a0km',
    distances: { 21097: 'Melhor meia maratona', 42195: 'Melhor maratona' },
    powers: {
      5: 'Melhor potência em 5 segundos',
      60: 'Melhor potência em 1 minuto',
      300: 'Melhor potência em 5 minutos',
      1200: 'Melhor potência em 20 minutos',
      3600: 'Melhor potência em 1 hora',
    },
    farthest: 'Maior distância',
    longest: 'Maior duração',
    hilliest: 'Maior subida',
  },
};
