export default {
  settings: {
    profile: 'Profile and zones',
    zones: 'Your zones',
    zoneBasis:
      'Built from a maximum of {{maximum}} and a resting rate of {{resting}}. Changing them never rewrites past workouts.',
    rateSources: {
      given: '{{rate}}',
      age: '{{rate}} (estimated from your age)',
      wearable: '{{rate}} (your watch’s normal)',
      assumed: '{{rate}} (assumed)',
    },
  },
};
