export { FindScreen as default } from '@/features/find-workshop/find-screen';
