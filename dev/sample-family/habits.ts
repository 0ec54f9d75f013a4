import type { SampleGenerator } from './sample-context';

export const generateHabitsRecords: SampleGenerator = () => ({});
