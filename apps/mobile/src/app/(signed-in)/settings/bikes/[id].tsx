export { BikeScreen as default } from '@/features/bikes/bike-screen';
