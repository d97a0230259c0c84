export { FiguresScreen as default } from '@/features/figures/figures-screen';
