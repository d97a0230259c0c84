import type { Feature } from '#platform/feature.ts';
import { addReportRoute } from './add-report.ts';
import { eraseDocumentFiles } from './document-files.ts';
import { getDocumentRoute } from './get-document.ts';

export { eraseDocumentFiles };
export { issueCreditNote, issueQuoteDocument, issueReceipt } from './issue-financial.ts';
export { issueReport, issueTransportRecord } from './issue-records.ts';

export const documents: Feature = {
  routes: [getDocumentRoute, addReportRoute],
  jobs: [eraseDocumentFiles],
};
