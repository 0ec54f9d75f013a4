import type { SampleGenerator } from './sample-context';

export const generateExerciseRecords: SampleGenerator = () => ({});
