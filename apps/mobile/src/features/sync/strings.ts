import { createTranslator } from '../../ui';

export const t = createTranslator({
  pending: '{{count}} pending',
  firstSync: 'First sync',
  firstSyncMessage: 'Fetching your records. You can carry on meanwhile.',
  title: 'Sync',
  upToDate: 'Everything is synced',
  failing: 'The last sync failed',
  lastSynced: 'Last synced: {{time}}',
  neverSynced: 'Not synced yet',
  offline:
    'The server cannot be reached. Your changes are safe on this phone, and will be sent when it can.',
  serverError:
    'The server had a problem. Your changes are safe on this phone, and will be sent again.',
  phoneError:
    'Sync stopped because of a problem on this phone. Check that it has free storage, then retry.',
  expired: 'Sign in again to sync. Your changes are safe on this phone.',
  signIn: 'Sign in',
  waiting: 'Waiting',
  refused: 'Refused by the server',
  refusedHint:
    'These stay on this phone. Correct them in Records, or retry after the server is updated.',
  photos: 'Photos',
  photoRefusal: 'Too large, or not a readable image',
  retry: 'Retry',
  syncNow: 'Sync now',
});
