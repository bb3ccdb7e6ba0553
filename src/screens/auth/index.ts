export { AskNameScreen } from './AskNameScreen';
export { ConfirmEmailScreen } from './ConfirmEmailScreen';
export { EmailCodeScreen } from './EmailCodeScreen';
export { SignInScreen } from './SignInScreen';
export { SignUpScreen } from './SignUpScreen';
export { WelcomeScreen } from './WelcomeScreen';
