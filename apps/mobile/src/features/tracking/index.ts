export { Whereabouts } from './whereabouts';
