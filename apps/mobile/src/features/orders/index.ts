export { orderPathFor, payPathOf, quotePathOf } from './order-path';
export { StatusBadge } from './status-badge';
export { useOrder } from './use-order';
