export const privacy = {
  title: 'Privacy and account',
  profileHint: 'Terms, your data and deletion',
  dataTitle: 'Your data',

  company: {
    terms: 'Terms of use',
    policy: 'Privacy policy',
    contact: 'Questions about your data',
    none: '{{company}} has not added its terms or privacy policy yet.',
    offline: "You're offline. Connect to see your company's terms.",
    loadFailed: "Couldn't load your company's terms.",
  },

  terms: {
    accept: 'I accept the terms of use',
    required: 'Accept the terms of use to continue',
    acceptedOn: 'You accepted them on {{date}}',
    notAccepted: "You haven't accepted the terms of use yet.",
    read: 'Read',
    readLabel: 'Read the terms of use',
    loadFailed: "Couldn't load your company's terms. Tap Continue to try again.",
    acceptNow: 'Accept',
  },

  export: {
    title: 'Export my data',
    hint: 'One file with your profile, comments, points and training',
    inProgress: 'Preparing your file…',
    fileName: 'crewglow-my-data.json',
  },

  signOutEverywhere: {
    title: 'Sign out everywhere',
    hint: 'For a lost or shared phone',
    confirmTitle: 'Sign out on every phone?',
    confirmMessage: 'This phone is signed out too. You can sign in again with a code.',
    done: 'Signed out on every phone',
  },

  deletion: {
    screenTitle: 'Delete account',
    removedTitle: 'Removed for good',
    keptTitle: 'What stays',
    removed: {
      profile: 'Name, photo, e-mail address, phone number and birthday',
      activity: 'Tags, course progress, notifications and settings',
      rewards: 'Points to spend and certificates to show. Pending redemptions are rejected.',
    },
    kept: {
      content: 'Posts, comments, likes and votes, under "Former member"',
      ledger: 'The record of points and redemptions, without name or notes',
    },
    confirmLabel: 'Delete for good',
    own: {
      action: 'Delete my account',
      hint: 'Removes your personal data for good',
      title: 'Delete your account?',
      message: "This can't be undone. To come back, you need a new invitation.",
      exportFirst: 'Export my data first',
      confirmTitle: 'Delete your account now?',
      confirmMessage: 'You are signed out on every phone, and nobody can restore your account.',
      done: 'Your account was deleted',
    },
    member: {
      action: 'Delete account',
      hint: 'Removes their personal data for good',
      title: 'Delete {{name}}?',
      message: "This can't be undone. To only stop their access, deactivate the account instead.",
      confirmTitle: 'Delete this account now?',
      confirmMessage: 'Nobody can restore it. {{email}} becomes free for a new invitation.',
      done: 'Account deleted',
    },
  },

  settings: {
    introTitle: 'What members see',
    intro:
      'New members accept the terms at their first sign-in. The terms, privacy policy and contact address stay in their profile.',
    incomplete: 'Add terms, a privacy policy and a contact address. The app stores require all three.',
    edit: 'Edit links and contact',
    linksTitle: 'Web pages',
    contactTitle: 'Contact',
    termsHint: 'They should forbid abusive comments.',
    policyHint: 'It must open without signing in.',
    contactLabel: 'Contact address',
    contactHint: 'Where members write about their data or report a problem.',
    urlPlaceholder: 'https://',
    invalidUrl: 'Enter a link like https://company.com/page',
  },
};
