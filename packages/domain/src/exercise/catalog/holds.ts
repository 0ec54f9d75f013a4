import { BODY_PARTS } from '../exercise-def';
import type { ExerciseSection } from './define-exercises';

export const HOLDS: ExerciseSection = {
  group: 'strength',
  tracking: 'duration',
  rows: [
    ['02024', ['abdomen'], 'Plank'],
    ['02024', ['abdomen'], 'Side plank'],
    ['02024', ['abdomen'], 'Hollow hold'],
    ['02022', ['arms', 'abdomen'], 'L-sit'],
    ['02024', ['legs'], 'Wall sit'],
    ['02024', ['back', 'arms'], 'Dead hang'],
    ['02022', ['shoulders', 'arms'], 'Handstand hold'],
    ['17018', ['back', 'arms', 'legs'], "Farmer's carry", "Farmer's walk"],
    ['02054', BODY_PARTS, 'Weight training', 'Strength training', 'Gym'],
    ['02032', BODY_PARTS, 'Bodyweight circuit', 'Calisthenics'],
  ],
};
