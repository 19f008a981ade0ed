export const common = {
  all: 'All',
  back: 'Back',
  cancel: 'Cancel',
  changeNeedsConnection: 'Changes here need a connection.',
  choose: 'Choose…',
  clearFilters: 'Clear filters',
  clearSearch: 'Clear search',
  close: 'Close',
  continue: 'Continue',
  copied: 'Copied',
  copy: 'Copy: {{label}}',
  delete: 'Delete',
  done: 'Done',
  edit: 'Edit',
  leave: {
    title: 'Discard what you entered?',
    message: 'It has not been saved.',
    action: 'Discard',
    cancel: 'Keep editing',
  },
  loading: 'Loading',
  needsConnection: 'Needs a connection',
  new: 'New',
  next: 'Next',
  no: 'No',
  none: 'None',
  optional: 'Optional',
  replace: 'Replace',
  save: 'Save',
  saved: 'Saved',
  seeAll: 'See all',
  share: 'Share',
  showMore: 'Show more',
  tryAgain: 'Try again',
  yes: 'Yes',
};

export const tabs = {
  Home: 'Home',
  Entries: 'Entries',
  Alerts: 'Alerts',
  Assets: 'Assets',
  withCount: '{{label}}, {{total}} open',
};

export const time = {
  today: 'Today',
  yesterday: 'Yesterday',
  justNow: 'just now',
  now: 'Now',
  useNow: 'Use the current time',
  date: 'Date',
  time: 'Time',
};

export const errors = {
  crash: {
    title: 'This screen ran into a problem',
    message: 'Everything you saved is safe, and syncing carries on.',
  },
  diskFull: 'This phone’s storage is full. Free some space, or carry on without the photo.',
  loadFailed: 'This could not be loaded',
  notANumber: 'Enter a plain number, such as {{example}}.',
  notFound: 'It may have been removed.',
  notFoundTitle: 'Not on this phone',
  unexpected: 'Something went wrong. Please try again.',
  unreachable: 'The server could not be reached. Check your signal and try again.',
};
