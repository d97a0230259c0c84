export { BikesScreen as default } from '@/features/bikes/bikes-screen';
