import ForgotPasswordScreen from '../../presentation/auth/ForgotPasswordScreen';
import ResetPasswordScreen from '../../presentation/auth/ResetPasswordScreen';
import SignInScreen from '../../presentation/auth/SignInScreen';
import SignUpScreen from '../../presentation/auth/SignUpScreen';
import VerifyEmailScreen from '../../presentation/auth/VerifyEmailScreen';

export default [
  { name: 'SignIn', component: SignInScreen, path: 'sign-in' },
  { name: 'SignUp', component: SignUpScreen, path: 'sign-up' },
  { name: 'VerifyEmail', component: VerifyEmailScreen, path: 'verify-email' },
  { name: 'ForgotPassword', component: ForgotPasswordScreen, path: 'forgot-password' },
  { name: 'ResetPassword', component: ResetPasswordScreen, path: 'reset-password' },
];
