export const savedWorks = {
  title: 'Saved',
  alertHint: 'We’ll tell you when a price drops or an auction has an hour left.',
  guestTitle: 'Sign in to see your saved works',
  emptyTitle: 'Nothing saved yet',
  emptyMessage: 'Tap the heart on a work to keep it here.',
};
