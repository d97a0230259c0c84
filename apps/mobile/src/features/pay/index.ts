export { PaymentList } from './payment-list';
export { PaymentOnboarding } from './payment-onboarding';
