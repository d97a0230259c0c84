export { StatusBadge } from './status-badge';
export { Timeline } from './timeline';
export { useOrder } from './use-order';
