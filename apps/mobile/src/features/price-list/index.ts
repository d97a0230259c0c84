export { WorkshopPrices } from './workshop-prices';
