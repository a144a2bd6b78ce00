export default {
  strength: {
    focus: {
      steadyStride: 'Calves and hips, for a steadier stride.',
      pushOff: 'Hamstrings and ankles, for a stronger push-off.',
      sureFooting: 'Legs and balance, for sure footing.',
      tallPosture: 'Back and trunk, to walk tall for longer.',
      pedalPower: 'Thighs and glutes, for more power on the pedals.',
      saddleComfort: 'Trunk and shoulders, for comfort in the saddle.',
      runOffBike: 'Thighs and calves, for running well off the bike.',
      lastingForm: 'Hips and trunk, to hold your form when tired.',
      mobility: 'Gentle mobility, to keep you loose and fresh.',
    },
  },
};
