import { z } from 'zod';

import { entitlementSchema } from './billing.ts';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const LOCKOUT_DURATION_MINUTES = 15;

/** The longest address that fits an SMTP path (RFC 5321, section 4.5.3.1.3). */
const MAX_EMAIL_LENGTH = 254;

const languageSchema = z.enum(['en', 'pl']);
export type AccountLanguage = z.infer<typeof languageSchema>;

export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());

const signInCodeSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .length(SIGN_IN_CODE_LENGTH)
  .regex(/^\d+$/);

/** Body of `POST /auth/code`. */
export const codeRequestSchema = z.object({ email: emailSchema, language: languageSchema });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

/** Body of `POST /auth/verify`. */
export const verifyRequestSchema = z.object({ email: emailSchema, code: signInCodeSchema });
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

/** Body of `PATCH /me`. */
export const accountUpdateSchema = z.strictObject({ language: languageSchema });

/** Response of `GET /me` and `PATCH /me`. */
export const accountSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  language: languageSchema,
  createdAt: z.iso.datetime(),
  entitlement: entitlementSchema,
});
export type Account = z.infer<typeof accountSchema>;

/** Response of `POST /auth/verify`. */
export const sessionSchema = z.object({ token: z.string().min(1), account: accountSchema });
export type Session = z.infer<typeof sessionSchema>;
