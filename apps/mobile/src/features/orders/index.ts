export { orderPathFor, payPathOf, quotePathOf } from './order-path';
export { StatusBadge } from './status-badge';
export { Timeline } from './timeline';
export { useOrder } from './use-order';
