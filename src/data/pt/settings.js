export default {
  settings: {
    profile: 'Perfil e zonas',
    zones: 'Suas zonas',
    zoneBasis:
      'Calculadas com máxima de {{maximum}} e repouso de {{resting}}. Mudar esses valores nunca altera treinos passados.',
    rateSources: {
      given: '{{rate}}',
      age: '{{rate}} (estimada pela idade)',
      wearable: '{{rate}} (o normal do seu relógio)',
      assumed: '{{rate}} (suposto)',
    },
  },
};
