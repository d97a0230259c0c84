export { issueCreditNote, issueQuoteDocument, issueReceipt } from './issue-financial.ts';
export { issueReport, issueTransportRecord } from './issue-records.ts';
