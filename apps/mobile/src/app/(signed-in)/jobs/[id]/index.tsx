export { JobScreen as default } from '@/features/inbox/inbox-screen';
