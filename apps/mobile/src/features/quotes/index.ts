export { QuoteList } from './quote-list';
export { quoteName, summaryOf } from './wording';
