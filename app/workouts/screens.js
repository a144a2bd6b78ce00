import AddWorkoutScreen from './AddWorkoutScreen';
import EditWorkoutScreen from './EditWorkoutScreen';
import WorkoutScreen from './WorkoutScreen';
import WorkoutsScreen from './WorkoutsScreen';

export default {
  tab: { name: 'Workouts', path: 'workouts', icon: 'list', component: WorkoutsScreen },
  screens: [
    { name: 'AddWorkout', path: 'workouts/new', component: AddWorkoutScreen },
    { name: 'Workout', path: 'workouts/:id', component: WorkoutScreen },
    { name: 'EditWorkout', path: 'workouts/:id/edit', component: EditWorkoutScreen },
  ],
};
