export { DisclaimerPage as default } from '@/screens/DisclaimerPage';
