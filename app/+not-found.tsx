export { NotFoundPage as default } from '@/screens/NotFoundPage';
