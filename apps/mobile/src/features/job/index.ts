export { JobDetail } from './job-detail';
export { taskLabels } from './task-messages';
export { NewOrderSheet, type Decision } from './new-order-sheet';
