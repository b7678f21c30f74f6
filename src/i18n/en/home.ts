export const home = {
  following: 'Following',
  transactions: 'Transactions',
  notifications: 'Notifications',
  endingAuctions: 'Auctions ending soon',
  newWorks: 'New works',
  emptyTitle: 'No works yet',
  emptyMessage: 'Yours could be the first one on the wall.',
};
