export const help = {
  title: 'Help',
  rules: {
    heading: 'Community rules',
    ownWork: {
      title: 'Sell only your own work',
      text: 'Use your own photos, and be honest about size, materials and condition.',
    },
    respect: {
      title: 'Be kind. Children are here too',
      text: 'No bullying, hate, sexual or violent content, spam, or anyone’s private information.',
    },
    commitment: {
      title: 'Keep your word',
      text: 'An offer can’t be taken back. If you must cancel a trade, say why.',
    },
    reporting: {
      title: 'Report what feels wrong',
      text: 'You can report any work, message, review or member, and block anyone. Moderators hide what breaks these rules.',
    },
  },
  safety: {
    heading: 'Trading safely',
    payment: {
      title: 'Geolda doesn’t handle money',
      text: 'You arrange payment and delivery in chat, and we can’t refund you. Read reviews first, and walk away if you’re rushed.',
    },
    delivery: {
      title: 'Meet in public, or ship with tracking',
      text: 'Mark a trade completed only once both the work and the money have arrived.',
    },
    credentials: {
      title: 'Keep passwords and codes to yourself',
      text: 'We never ask for them. Keep the conversation in Geolda, where you can report it.',
    },
    children: {
      title: 'Under 14? Bring a grown-up',
      text: 'Let them handle money and meetings. Never tell anyone your school, address or phone number.',
    },
  },
  data: {
    heading: 'What data we keep',
    public: {
      title: 'Seen by everyone',
      text: 'Your name, photo, bio, region, works, reviews and number of followers.',
    },
    private: {
      title: 'Kept private',
      text: 'Your email, birth year, guardian’s email, saved works, follows, blocks, crash reports and the devices that get your alerts. Passwords are stored in a form that can’t be read back.',
    },
    shared: {
      title: 'Between you and one member',
      text: 'Trades, commissions and chats. A moderator sees a message only if one of you reports it.',
    },
    deletion: {
      title: 'Until you delete your account',
      text: 'Do that in My Page, under Account and data. We erase your data after 7 days; trades stay without your name.',
    },
  },
  contact: {
    heading: 'Contact us',
    text: 'Questions, a moderator’s decision, or a worry about a child’s account: write to us.',
    action: 'Write an email',
    noMailApp: 'No email app opened. Copy the address instead.',
  },
};
