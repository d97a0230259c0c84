export { QuoteBuilderScreen as default } from '@/features/quote-builder/quote-builder-screen';
