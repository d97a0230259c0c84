export { BookScreen as default } from '@/features/booking/book-screen';
