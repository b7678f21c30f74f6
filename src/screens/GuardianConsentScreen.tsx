export function GuardianConsentScreen(): null {
  return null;
}
