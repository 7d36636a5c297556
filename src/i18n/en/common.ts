export const common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  confirm: 'Confirm',
  delete: 'Delete',
  done: 'Done',
  edit: 'Edit',
  remove: 'Remove',
  save: 'Save',
  saveChanges: 'Save changes',
  saved: 'Saved',
  tryAgain: 'Try again',
  moreActions: 'More actions',
  clearSearch: 'Clear search',
  loading: 'Loading',
  noContactApp: 'No app on this phone can open this',
  everyone: 'Everyone',
  pointCount_one: '{{count, number}} point',
  pointCount_other: '{{count, number}} points',
  pointsEarned_one: '+{{count, number}} point',
  pointsEarned_other: '+{{count, number}} points',
  percent: '{{value}}%',
  roles: { member: 'Member', admin: 'Admin', superadmin: 'Super admin' },
  kinds: { employee: 'Employee', partner: 'Partner' },
};

export const time = {
  justNow: 'Just now',
  minutesAgo: '{{count}} min ago',
  hoursAgo: '{{count}} h ago',
  daysAgo: '{{count}} days ago',
  yesterday: 'Yesterday',
  today: 'Today',
  tomorrow: 'Tomorrow',
  dateTime: '{{date}}, {{time}}',
};

export const units = { kilobytes: '{{size}} KB', megabytes: '{{size}} MB' };

export const states = {
  offlineBanner: 'Offline',
  savedAt: 'Saved at {{time}}',
  savedOn: 'Saved on {{date}}',
  offlineTitle: "You're offline",
  offlineMessage: 'Connect to the internet to see this.',
  errorTitle: "Couldn't load this",
  refreshFailed: "Couldn't refresh",
  goneTitle: 'No longer available',
  goneMessage: "This was removed, or it isn't shared with you.",
  goBack: 'Go back',
  nextPageFailed: "Couldn't load more",
  endOfList: "You're all caught up",
  crashTitle: 'Something went wrong',
  crashMessage: 'Crewglow ran into a problem. Everything that you already sent is safe.',
  restart: 'Restart',
};

export const forms = {
  required: 'Fill this in',
  optionalLabel: '{{label}} (optional)',
  tooLong: 'Use at most {{limit, number}} characters',
  characterCount: '{{length, number}}/{{limit, number}}',
  integerRange: 'Enter a whole number from {{min, number}} to {{max, number}}',
  chooseDate: 'Choose a date',
  discardTitle: 'Discard your changes?',
  discardMessage: "What you entered here hasn't been saved.",
  discard: 'Discard',
  keepEditing: 'Keep editing',
};

export const commonErrors = {
  offline: "You're offline",
  network: "Couldn't reach the server. Check your connection and try again.",
  timeout: 'The server took too long to answer. Try again.',
  unknown: 'Something went wrong. Try again.',
  unauthenticated: 'Please sign in again',
  forbidden: "You don't have permission to do this",
  not_found: 'This is no longer available',
  invalid_input: "Something you entered wasn't accepted. Check it and try again.",
  too_large: 'This is too large to send',
  unavailable: 'The service is briefly unavailable. Try again in a moment.',
  rate_limited: 'Too many tries. Wait a moment and try again.',
};
