import { t } from 'i18next';
import { z } from 'zod';

import { zSignUpRequest } from '../../services/api/generated/zod.gen';
import { getServerTime } from '../../services/api/serverClock';
import { parseInteger } from '../../utils/numbers';

const fieldsSchema = zSignUpRequest.omit({ language: true }).extend({
  birthYear: z
    .string()
    .refine((text) => text === '' || isValidBirthYear(parseInteger(text)), {
      error: () => t('auth.signUp.birthYearInvalid'),
    })
    .transform(parseInteger),
});

export type SignUpInput = z.input<typeof fieldsSchema>;
export type SignUpOutput = z.output<typeof fieldsSchema>;

function isValidBirthYear(year: number | null): boolean {
  const currentYear = new Date(getServerTime()).getFullYear();
  return (
    year !== null && year <= currentYear && zSignUpRequest.shape.birthYear.safeParse(year).success
  );
}

/** False until the config has loaded; a minor who signs up meanwhile can add consent later. */
export function needsGuardianConsent(
  birthYear: string,
  earliestMinorBirthYear = Infinity,
): boolean {
  return (parseInteger(birthYear) ?? 0) >= earliestMinorBirthYear;
}

/** Ignores the guardian fields while the form hides them. */
export function createSignUpSchema(
  earliestMinorBirthYear: number | undefined,
): z.ZodType<SignUpOutput, SignUpInput> {
  return z
    .transform((input: SignUpInput): SignUpInput =>
      input.guardianConsent && needsGuardianConsent(input.birthYear, earliestMinorBirthYear)
        ? input
        : { ...input, guardianConsent: false, guardianEmail: null },
    )
    .pipe(fieldsSchema)
    .refine(({ email, guardianEmail }) => guardianEmail?.toLowerCase() !== email.toLowerCase(), {
      path: ['guardianEmail'],
      error: () => t('auth.signUp.guardianEmailIsOwn'),
    });
}
