export function AccountStatusNotice(): null {
  return null;
}
