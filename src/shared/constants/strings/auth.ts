export const authStrings = {
  tagline: 'Your photos, turned into a journey you can map, share and post.',
  continueWithEmail: 'Continue with e-mail',
  privacyNote: 'Trips are private until you share them.',
  sessionExpired: 'Please sign in again. Your trips are safe on this phone.',
  email: {
    title: 'What’s your e-mail?',
    message: 'We’ll send you a six-digit code. There’s no password to remember.',
    label: 'E-mail address',
    placeholder: 'you@example.com',
    invalid: 'Enter an e-mail address, such as you@example.com.',
    submit: 'Send code',
  },
  code: {
    title: 'Check your inbox',
    message: (email: string) => `Enter the code we sent to ${email}. It works for 10 minutes.`,
    label: 'Six-digit code',
    invalid: 'Enter the six digits from the e-mail.',
    submit: 'Sign in',
  },
  errors: {
    code_incorrect: 'That code isn’t right. Check it and try again.',
    code_expired: 'That code has expired. Ask for a new one.',
    too_many_attempts: 'Too many wrong codes. Ask for a new one.',
    email_unavailable: 'We couldn’t send the e-mail. Please try again in a moment.',
    validation_failed: 'We can’t send e-mail to that address. Check it for typos.',
  },
};
