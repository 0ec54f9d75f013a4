import { createTranslator } from '../../ui';

export const t = createTranslator({
  title: 'Create first profile',
  introduction: 'Start with yourself. Children, a partner and pets can join later.',
  create: 'Create profile',
  fetchingTitle: 'Looking for your records',
  fetchingMessage: 'Anything saved from another phone will appear here.',
  unreachableTitle: 'The server cannot be reached',
  unreachableMessage:
    'We need to check once for records from your other phones. Check your connection.',
  tryAgain: 'Try again',
});
