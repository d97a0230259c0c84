export { BikePicker } from './bike-picker';
export { ServiceHistory } from './service-history';
