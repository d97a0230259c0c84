export { Home as default } from '@/features/shell/tabs-layout';
