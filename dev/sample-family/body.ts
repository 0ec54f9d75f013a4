import type { SampleGenerator } from './sample-context';

export const generateBodyRecords: SampleGenerator = () => ({});
