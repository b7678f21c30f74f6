export function CommissionFormScreen(): null {
  return null;
}
