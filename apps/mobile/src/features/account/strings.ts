import { createTranslator } from '../../ui';

export const t = createTranslator({
  appName: 'Body Health Tracker',
  tagline: 'Body, food, movement and mood.\nOne calm place for the whole family.',
  email: 'Email',
  emailError: 'Enter an email address such as maya@example.com.',
  sendCode: 'Email me a code',
  footnote:
    'New here? The same code creates your account.\nYou can export or delete your data at any time.',
  code: 'Sign-in code',
  codeHint: 'We sent six digits to {{email}}.',
  codeError: 'Enter the six digits from the email.',
  signIn: 'Sign in',
  resendCode: 'Send a new code',
  codeResent: 'A new code is on its way.',
  changeEmail: 'Use another email',
  unknownRecipient: 'Mail cannot be delivered to that address. Check it for a typo.',
  sessionExpired: 'Your session has ended. Sign in again first.',
  wrongCode: 'That code is not right. Check the email and try again.',
  expiredCode: 'That code no longer works. Ask for a new one.',
  rateLimited: 'Too many tries. Wait a while, then try again.',
  unreachable: 'The server cannot be reached. Check your connection and try again.',
  serverError: 'Something went wrong on our side. Please try again.',
  or: 'or',
  appleRefused: 'Apple could not confirm who you are. Please try again.',
  appleUnavailable: 'Sign in with Apple is not set up on this server. Use your email instead.',
  signInAgain: 'Sign in again',
  signInAgainMessage:
    'Your records stay on this phone, and waiting changes are sent once you are signed in.',
  otherAccountPending:
    'This phone holds unsent changes of another account. Sign in to that one, or sign out under My first.',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage:
    'Everything is synced. Your records leave this phone, and come back when you sign in.',
  signOutHere: 'Sign out of this phone',
  pendingWarning_one: '{{count}} change has not been synced yet. Signing out now loses it.',
  pendingWarning_other: '{{count}} changes have not been synced yet. Signing out now loses them.',
  unclearWarning_one:
    'A scale reading waits on Home for its owner or date. Signing out now loses it.',
  unclearWarning_other:
    '{{count}} scale readings wait on Home for their owner or date. Signing out now loses them.',
  staySignedIn: 'Stay signed in',
  signOutAndDiscard_one: 'Sign out and lose it',
  signOutAndDiscard_other: 'Sign out and lose them',
  deleteAccount: 'Delete account',
  deleteMyAccount: 'Delete my account',
  deletionTitle: 'This deletes everything',
  deletionScope:
    'Every profile, record, photo and inquiry in this account goes, for the whole family.',
  deletionTiming:
    'This phone is cleared at once, your other phones when they next connect, and our server within 30 days. You need a connection.',
  deletionExceptions:
    'Files that you exported, and readings sent to your phone’s health app, stay where they are.',
  confirmDeletionTitle: 'Delete the account?',
  confirmDeletionMessage: 'This cannot be undone.',
  deleteEverything: 'Delete everything',
  keepAccount: 'Keep my account',
  accountDeleted: 'Your account is deleted.',
});
