import { z } from 'zod';
import { timestampSchema } from '../time';
import { createTextSchema, idSchema } from '../validation';

export const INQUIRY_CATEGORIES = ['device', 'records', 'account', 'shop', 'other'] as const;
export const INQUIRY_TEXT_LENGTH = { min: 1, max: 4000 };
export const MAX_INQUIRY_PHOTOS = 3;

/** The status and the reply are not fields, so no client can write them. */
export const inquirySchema = z.object({
  category: z.enum(INQUIRY_CATEGORIES),
  text: createTextSchema(INQUIRY_TEXT_LENGTH),
  photoIds: z.array(idSchema).max(MAX_INQUIRY_PHOTOS),
  createdAt: timestampSchema,
  /** The `repliedAt` of the last reply that the user has read, on any phone. */
  readReplyAt: z.iso.datetime().optional(),
});

const inquiryReplySchema = z.object({
  inquiryId: idSchema,
  reply: z.string(),
  repliedAt: z.iso.datetime(),
});

export const inquiryUpdatesSchema = z.object({
  replies: z.array(inquiryReplySchema),
  /** The `after` value for the next request. */
  cursor: z.number(),
});

export type Inquiry = z.infer<typeof inquirySchema> & { id: string };
export type InquiryReply = z.infer<typeof inquiryReplySchema>;
export type InquiryUpdates = z.infer<typeof inquiryUpdatesSchema>;
