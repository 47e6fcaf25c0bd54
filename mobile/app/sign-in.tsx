export { SignInAgainScreen as default } from '@/components/session/SignInAgainScreen';
