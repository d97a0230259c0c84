export { countConcerns, findConcerns } from './concerns.ts';
