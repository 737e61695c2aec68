export const account = {
  welcome: {
    title: 'Know what your\ncar is telling you',
    message:
      'Read every warning light, switch on hidden features and do simple service jobs yourself.',
    skip: 'Skip',
  },
  signIn: {
    action: 'Sign in',
    title: 'Sign in with your e-mail',
    message: 'We will send you a code, so there is no password. Your garage stays on this phone.',
    email: 'E-mail address',
    invalidEmail: 'Enter an e-mail address, such as name@example.com',
    sendCode: 'Send me a code',
  },
  code: {
    title: 'Check your e-mail',
    sentTo: 'Enter the six-digit code we sent to',
    label: 'Sign-in code',
    hint: 'It works for %{minuteCount} minutes. Not there? Look in your spam folder.',
    resend: 'Send a new code',
    resendIn: 'Send a new code in %{secondCount} s',
    resent: 'A new code is on its way',
    changeEmail: 'Use another address',
  },
  expired: {
    title: 'Sign in again',
    message: 'Your session has ended. Your garage and history are still on this phone.',
    later: 'Not now',
  },
  lookup: {
    action: 'Look up',
    hint: 'A UK registration fills in the make, year and fuel.',
    signInRequired: 'Sign in to look up a UK registration, or fill in the details yourself.',
    invalidRegistration:
      'Enter a UK registration, such as AB12 CDE, or fill in the details yourself.',
    found: 'Make, year and fuel are filled in. Check them and add the model.',
  },
  errors: {
    offline: 'Connect to Wi-Fi or mobile data, then try again.',
    requestTimeout: 'That took too long. Check your signal, then try again.',
    unavailable: 'We could not reach Telltale just now. Try again in a moment.',
    invalidCode: {
      one: 'That code is wrong or has expired. You have %{count} try left.',
      other: 'That code is wrong or has expired. You have %{count} tries left.',
    },
    addressLocked: {
      one: 'Too many wrong codes. Ask for a new one in %{count} minute.',
      other: 'Too many wrong codes. Ask for a new one in %{count} minutes.',
    },
    rateLimited: {
      one: 'Too many requests. Try again in %{count} minute.',
      other: 'Too many requests. Try again in %{count} minutes.',
    },
    vehicleNotFound:
      'We could not find that registration. Check it, or fill in the details yourself.',
    unexpected: 'Something went wrong. Try again.',
  },
};
