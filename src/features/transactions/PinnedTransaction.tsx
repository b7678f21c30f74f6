export function PinnedTransaction(_props: { userId: string }): null {
  return null;
}
