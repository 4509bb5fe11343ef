export { AppShell as default } from '@/screens/AppShell';
export { ROUTER_SETTINGS as unstable_settings } from '@/lib/navigation';
