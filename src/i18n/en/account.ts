export const signIn = {
  code: 'Sign-in code',
  codeResent: 'A new code is on its way',
  codeSent: 'We sent 8 digits to {{contact}}. They work once, for 10 minutes.',
  codeTitle: 'Enter your code',
  contactHint: 'We send you a code. There is no password.',
  create: {
    tab: 'Start a fleet',
    description: 'Create an organisation. You become its supervisor, and invite the others.',
    submit: 'Create organisation',
  },
  deactivated: {
    title: 'Your account has been deactivated',
    message_zero: 'Ask your supervisor if this is a mistake.',
    message_one:
      '{{count}} unsent change is kept on this phone. It is sent if you are reactivated and sign in.',
    message_other:
      '{{count}} unsent changes are kept on this phone. They are sent if you are reactivated and sign in.',
  },
  email: 'E-mail address',
  emailOrPhone: 'E-mail address or phone number',
  expired: {
    title: 'Please sign in again',
    message_zero: 'Your sign-in has ended.',
    message_one: '{{count}} unsent change is kept on this phone, and is sent once you do.',
    message_other: '{{count}} unsent changes are kept on this phone, and are sent once you do.',
  },
  features: { offline: 'Works offline', photos: 'Photo proof', alerts: 'Fleet alerts' },
  join: {
    tab: 'Join a team',
    description: 'Your supervisor has the invite code.',
    submit: 'Join organisation',
  },
  resendCode: 'Send a new code',
  submit: 'Sign in',
  tagline: 'Every refuel on record, with or without signal.',
  welcome: 'Welcome to Brimlog',
};

export const people = {
  access: 'Access',
  actions: {
    promote: {
      title: 'Make this person a supervisor?',
      message: 'They can then change every entry, and manage assets, alerts and people.',
      action: 'Make supervisor',
    },
    demote: {
      title: 'Make this person an operator?',
      message: 'They can then change only their own entries and alerts.',
      action: 'Make operator',
    },
    deactivate: {
      title: 'Deactivate this person?',
      message:
        'Their access ends at once, and their entries stay. Anything unsent on their phone waits until you reactivate them.',
      action: 'Deactivate',
    },
    reactivate: {
      title: 'Reactivate this person?',
      message: 'They can sign in again, and their phone sends what it kept.',
      action: 'Reactivate',
    },
  },
  confirmReplaceInvite: {
    title: 'Replace the invite code?',
    message: 'The old code stops working. People who have joined stay. This needs a connection.',
    action: 'Replace code',
  },
  deactivated: 'Deactivated',
  inviteCode: 'Invite code',
  inviteHint: 'Anyone with this code can join as an operator.',
  inviteMessage: 'Join {{name}} on Brimlog: sign in, then enter the invite code {{inviteCode}}.',
  inviteReplaced: 'Invite code replaced',
  notRefreshed: {
    title: 'This list could not be refreshed',
    message: 'Sync times may be out of date, and changes need a connection.',
  },
  phone: 'Their phone',
  roles: { operator: 'Operator', supervisor: 'Supervisor' },
  someone: 'Someone',
  syncUnknown: 'Last sync not loaded',
  team: 'Your team',
  theirEntries: 'Their entries',
  title: 'People',
};

export const settings = {
  app: 'App',
  confirmSignOut: {
    title: 'Sign out?',
    message: 'Everything has been sent. Signing in again needs a connection.',
    action: 'Sign out',
  },
  organisation: { title: 'Organisation', name: 'Organisation name' },
  peopleHint: 'Roles, access and last sync',
  photoQuality: 'Photo quality',
  profile: { title: 'Profile', name: 'Your name' },
  qualities: {
    standard: { label: 'Standard', description: 'Up to 2048 px. Best for small print.' },
    small: { label: 'Smaller', description: 'Up to 1280 px. Faster on a weak signal.' },
  },
  shareInvite: 'Share invite code',
  signOut: 'Sign out',
  theme: 'Theme',
  themes: { dark: 'Dark', light: 'Light', system: 'System' },
  title: 'Settings',
  trackersHint: 'Connect fuel sensors and GPS',
  unsent: {
    title_one: '{{count}} change has not been sent',
    title_other: '{{count}} changes have not been sent',
    message:
      'Signing out discards unsent refuels, photos and alert changes for good. Stay signed in until they have synced.',
    action: 'Discard and sign out',
    cancel: 'Stay signed in',
  },
  version: 'Version',
};
