import { inquirySchema } from './inquiry';

export const SUPPORT_ENTITIES = {
  inquiry: {
    path: 'inquiries',
    owner: 'account',
    schema: inquirySchema,
    timeField: 'createdAt',
    mediaField: 'photoIds',
  },
} as const;
