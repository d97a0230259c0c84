export { PayScreen as default } from '@/features/pay/pay-screen';
