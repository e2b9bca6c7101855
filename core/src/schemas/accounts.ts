import { z } from 'zod';
import { SIGN_IN_CODE, USERNAME_LENGTH } from '../limits';
import { plainText } from '../typing';
import { countSchema, errorReply, idSchema, regionIdSchema, storableString } from './fields';

const typedToken = z
  .string()
  .overwrite(text => plainText(text.normalize('NFKC')))
  .trim();

export const emailSchema = typedToken
  .toLowerCase()
  .max(254, 'This address is too long')
  .pipe(z.email('Enter an email address such as name@example.org'));

export const phoneSchema = typedToken
  .overwrite(text => text.replace(/\(0\)|[\s()./\u2010-\u2015-]/g, '').replace(/^00/, '+'))
  .regex(/^\+[1-9]\d{6,14}$/, 'Enter the number with its country code, such as +44 7700 900123');

export const signInCodeSchema = typedToken
  .overwrite(text => text.replace(/[\s-]/g, ''))
  .regex(
    new RegExp(`^\\d{${SIGN_IN_CODE.digits}}$`),
    `Enter the ${SIGN_IN_CODE.digits}-digit code`,
  );

export const usernameSchema = z
  .string()
  .trim()
  .regex(/^\w*$/, 'Use only the letters A to Z, digits and underscores')
  .min(USERNAME_LENGTH.min, `Use at least ${USERNAME_LENGTH.min} characters`)
  .max(USERNAME_LENGTH.max, `Use at most ${USERNAME_LENGTH.max} characters`);

export const locationModeSchema = z.enum(['device', 'manual']);
export type LocationMode = z.infer<typeof locationModeSchema>;

export const profileSchema = z.object({
  id: idSchema,
  username: z.string(),
  role: z.enum(['user', 'moderator']),
  suspended: z.boolean(),
  region_id: regionIdSchema.nullable(),
  location_mode: locationModeSchema,
  points_total: countSchema,
  points_month: countSchema,
});
export type Profile = z.infer<typeof profileSchema>;

export const personSchema = profileSchema.pick({ id: true, username: true });
export type Person = z.infer<typeof personSchema>;

export const codeRequest = z
  .object({ email: emailSchema.optional(), phone: phoneSchema.optional() })
  .refine(({ email, phone }) => (email === undefined) !== (phone === undefined), {
    path: ['email'],
    message: 'Give either an email address or a phone number',
  });
export type CodeRequest = z.infer<typeof codeRequest>;

export const verifyRequest = codeRequest.safeExtend({ code: signInCodeSchema });
export type VerifyRequest = z.infer<typeof verifyRequest>;

export const wrongCodeReply = errorReply.extend({ attempts_left: countSchema });

export const refreshRequest = z.object({ refresh_token: storableString.min(1).max(512) });

export const tokensReply = z.object({ access_token: z.string(), refresh_token: z.string() });
export type Tokens = z.infer<typeof tokensReply>;

export const verifyReply = tokensReply.extend({ profile: profileSchema.nullable() });
export type VerifyReply = z.infer<typeof verifyReply>;

export const usernameQuery = z.object({ name: usernameSchema });
export const usernameReply = z.object({ available: z.boolean() });
export type UsernameReply = z.infer<typeof usernameReply>;

export const newProfileRequest = z.object({
  username: usernameSchema,
  is_adult_confirmed: z.literal(true, 'Tidyround is for adults aged 18 and over'),
});

export const profileChanges = profileSchema
  .pick({ region_id: true, location_mode: true })
  .partial();
export type ProfileChanges = z.infer<typeof profileChanges>;

export const profileReply = z.object({ profile: profileSchema });
export type ProfileReply = z.infer<typeof profileReply>;

export const configReply = z.object({ sms_enabled: z.boolean(), contact_email: z.string() });
export type ConfigReply = z.infer<typeof configReply>;
