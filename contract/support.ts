import { z } from 'zod';

export const MAX_SUPPORT_MESSAGE_LENGTH = 5_000;
export const MAX_SUPPORT_LOG_LENGTH = 200_000;
const MAX_SUPPORT_DETAILS_LENGTH = 2_000;

/** Body of `POST /support`. */
export const supportRequestSchema = z.object({
  message: z.string().trim().min(1).max(MAX_SUPPORT_MESSAGE_LENGTH),
  /** App version, vehicle and adapter, as the user saw them in the preview. */
  details: z.string().max(MAX_SUPPORT_DETAILS_LENGTH).default(''),
  /** The adapter traffic log. An empty log is not attached. */
  log: z.string().max(MAX_SUPPORT_LOG_LENGTH).default(''),
});
export type SupportRequest = z.infer<typeof supportRequestSchema>;
