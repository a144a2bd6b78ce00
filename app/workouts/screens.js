export default {
  tab: {
    name: 'Workouts',
    path: 'workouts',
    icon: 'list',
    getComponent: () => require('./WorkoutsScreen').default,
  },
  screens: [
    {
      name: 'AddWorkout',
      path: 'workouts/new',
      getComponent: () => require('./AddWorkoutScreen').default,
    },
    {
      name: 'Workout',
      path: 'workouts/:id',
      getComponent: () => require('./WorkoutScreen').default,
    },
    {
      name: 'EditWorkout',
      path: 'workouts/:id/edit',
      getComponent: () => require('./EditWorkoutScreen').default,
    },
  ],
};
