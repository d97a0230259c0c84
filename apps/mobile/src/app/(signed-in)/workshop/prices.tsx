export { PriceListScreen as default } from '@/features/price-list/price-list-screen';
