import { createTranslator } from '../../ui';

export const t = createTranslator({
  title: 'Privacy',
  rowCaption: 'What is kept, and who can see it',
  'kept.title': 'What is kept',
  'kept.text':
    'Your email address, and the profiles, records and photos that you add. They are stored on this phone and on our server, so that your other phones can show them. When you delete a scale’s reading, its time and a short check number stay in your account, so that the scale cannot bring it back. They hold no name, and by themselves do not tell the weight. Everything is left out of your phone’s cloud backup.',
  'health.title': 'Apple Health and Health Connect',
  'health.text':
    'With your permission, the app writes and reads the weight and body composition of one person. Imported readings sync to our server like any other record. You can turn both directions off under My.',
  'access.title': 'Who can see it',
  'access.text':
    'No other account. Support staff see only your email address and the inquiries that you send. Whoever runs the server has technical access to its database. Nothing is sold or used for advertising, and the shop never uses your records.',
  'others.title': 'What goes to others',
  'others.text':
    'A crash report to Sentry holds the place in the code and technical details of your phone, such as its model and system version, and no health value. A barcode or a food’s name goes to Open Food Facts only when you tap “Look up online”.',
  'deletion.title': 'Taking it with you, or deleting it',
  'deletion.text':
    'Under My you can export everything, or delete the account. Deleting clears this phone at once, and the server within 30 days.',
});
