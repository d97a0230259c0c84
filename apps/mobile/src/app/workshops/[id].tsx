export { WorkshopScreen as default } from '@/features/find-workshop/workshop-screen';
