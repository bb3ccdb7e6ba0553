export const welcome = {
  language: 'English',
  motto: 'Your turn\nto charge.',
  book: 'Book in two taps',
  bookDetail: 'See when your building’s chargers are free.',
  queue: 'Queue from the sofa',
  queueDetail: 'When a slot frees up, it is offered to you.',
  scan: 'Scan to check in',
  scanDetail: 'Your bay is waiting when you get there.',
  invited: 'You are invited to a condominium. Sign up or sign in to join it.',
};

export const auth = {
  signIn: 'Sign in',
  signInHeading: 'Welcome back',
  signInIntro: 'Use your password, or get a code by e-mail.',
  forgot: 'Forgot your password?',
  toSignUp: 'New here? Sign up',
  signUp: 'Sign up',
  signUpHeading: 'Create your account',
  signUpIntro: 'One account works at home and at the office.',
  passwordHint: 'At least {{length}} characters.',
  createAccount: 'Create account',
  toSignIn: 'Have an account? Sign in',
  or: 'or',
  useCode: 'Get a code by e-mail',
  nameTitle: 'Almost there',
  nameHeading: 'What is your name?',
  nameIntro: 'Your building’s administrator sees it when you ask to join.',
  continue: 'Continue',
};

export const emailCode = {
  signIn: {
    title: 'Sign in with a code',
    heading: 'No password needed',
    intro: 'We e-mail you a code. If you are new here, it also creates your account.',
    submit: 'Sign in',
  },
  reset: {
    title: 'Reset your password',
    heading: 'Choose a new password',
    intro: 'We e-mail you a code to confirm it. Your other devices will be signed out.',
    newPassword: 'New password',
    submit: 'Change password',
    done: 'Password changed',
  },
  confirm: { title: 'Confirm your e-mail', submit: 'Confirm', done: 'E-mail confirmed' },
  passwordRemoved: {
    heading: 'The old password was removed',
    intro:
      'This address had a password but was never confirmed, so someone else could have set it. The account is now yours alone.',
    tip: 'Keep signing in with codes, or set a new password with “Forgot your password?” the next time you sign in.',
  },
  send: 'Send code',
  heading: 'Check your inbox',
  intro: 'Look for a {{length}}-digit code at {{email}}.',
  tip: 'A code works once, for {{minutes}} minutes. If none arrives, check your spam folder.',
  resend: 'Send a new code',
  resendIn: 'Send a new code in {{seconds}} s',
  resent: 'A new code is on its way',
  changeAddress: 'Use another address',
};
