export const account = {
  title: 'Account and data',
  guestTitle: 'Sign in to manage your account',
  email: 'Email',
  birthYear: 'Birth year',
  joined: 'Joined',
  changePassword: 'Change password',
  deletion: {
    title: 'Delete account',
    heading: 'What happens when you delete it',
    topics: {
      hidden: {
        title: 'Right away',
        text: 'Your profile and works are hidden and every device is signed out. Open trades, offers and commissions are cancelled.',
      },
      erased: {
        title: 'After 7 days',
        text: 'We erase your profile, email address, works, photos, messages, commissions and review comments, and email you when it’s done.',
      },
      retained: {
        title: 'What stays',
        text: 'Trades keep only their amount, dates and stars, and show you as “Deleted member”.',
      },
    },
    warning: 'This can’t be undone. You can sign up with the same email once the 7 days are over.',
    submit: 'Delete my account',
    confirmTitle: 'Delete your account?',
    confirmMessage: 'You won’t be able to sign in again or get anything back.',
    success: 'Your account is closed. We’ll email you once your data is erased.',
  },
};
