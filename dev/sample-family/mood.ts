import type { SampleGenerator } from './sample-context';

export const generateMoodRecords: SampleGenerator = () => ({});
