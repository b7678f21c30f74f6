export const blocks = {
  title: 'Blocked members',
  block: 'Block',
  unblock: 'Unblock',
  unblockUser: 'Unblock {{name}}',
  confirmTitle: 'Block {{name}}?',
  confirmMessage:
    'You won’t be able to message each other, and they can’t commission you or buy your works. Open trades stay until one of you cancels them.',
  blocked: '{{name}} is blocked.',
  unblocked: '{{name}} is unblocked.',
  explanation: 'Blocked members can’t message you, commission you or buy your works.',
  guestTitle: 'Sign in to see who you’ve blocked',
  errorTitle: 'We couldn’t load your blocked members',
  emptyTitle: 'You haven’t blocked anyone',
  emptyMessage: 'You can block a member from the menu in a chat or on their profile.',
  openMessages: 'Go to Messages',
};
