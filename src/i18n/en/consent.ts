export const consent = {
  title: 'Guardian consent',
  statuses: { granted: 'Given', missing: 'Needed' },
  topics: {
    browsing: {
      title: 'For now, you can look around',
      text: 'To sell, buy or chat, children need a yes from a grown-up who looks after them.',
    },
    asking: {
      title: 'Show them this screen',
      text: 'If they say yes, fill this in together. We’ll email them, and they can change their mind any time.',
    },
  },
  checkboxRequired: 'Tick the box once they have said yes.',
  submit: 'Email my guardian',
  success: 'We’ve emailed your guardian.',
  granted: {
    title: 'You’re all set',
    message: 'You can sell, buy and chat. Always ask a grown-up before you pay or meet anyone.',
  },
  email: {
    sentTo: 'We emailed your guardian at',
    change: 'Change or send again',
    sheetTitle: 'Is this the right email?',
    sheetMessage: 'Check it with your parent or guardian, letter by letter.',
  },
  withdrawn: {
    title: 'Your guardian said no for now',
    message:
      'You can still look around. Talk to them: they can say yes again with the link in our email.',
  },
  notices: {
    missing: {
      title: 'You can only look around for now',
      message: 'Ask a parent or guardian to say yes. Then you can sell, buy and chat.',
    },
    hidden: {
      title: 'A moderator hid your account',
      message: 'Others can’t see you, and you can only look around. Contact us from Help.',
    },
  },
};
