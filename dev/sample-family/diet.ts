import type { SampleGenerator } from './sample-context';

export const generateDietRecords: SampleGenerator = () => ({});
