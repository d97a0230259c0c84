export { BikeForm } from './bike-form';
export { BikePicker } from './bike-picker';
export { ServiceHistory } from './service-history';
