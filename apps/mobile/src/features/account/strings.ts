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
  wrongCode: 'That code is not right. Check the email and try again.',
  expiredCode: 'That code no longer works. Ask for a new one.',
  rateLimited: 'Too many tries. Wait a while, then try again.',
  unreachable: 'The server cannot be reached. Check your connection and try again.',
  serverError: 'Something went wrong on our side. Please try again.',
});
