export default {
  strength: {
    focus: {
      steadyStride: 'Panturrilhas e quadril, para uma passada mais firme.',
      pushOff: 'Posteriores de coxa e tornozelos, para um impulso mais forte.',
      sureFooting: 'Pernas e equilíbrio, para pisar com segurança.',
      tallPosture: 'Costas e tronco, para caminhar com boa postura por mais tempo.',
      pedalPower: 'Coxas e glúteos, para mais força no pedal.',
      saddleComfort: 'Tronco e ombros, para mais conforto no selim.',
      runOffBike: 'Coxas e panturrilhas, para correr bem depois de pedalar.',
      lastingForm: 'Quadril e tronco, para manter a técnica no cansaço.',
      mobility: 'Mobilidade suave, para manter o corpo solto e descansado.',
    },
  },
};
