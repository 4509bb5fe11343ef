export { MethodListPage as default } from '@/screens/MethodListPage';
