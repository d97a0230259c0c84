import { readFileSync } from 'node:fs';
import { pageUrl, withCurrentDiagram } from './order-diagram.ts';

test('the manual’s diagram is current (else run: npm run tool -- node scripts/order-diagram.ts)', () => {
  const page = readFileSync(pageUrl, 'utf8');
  expect(page).toContain('requested --> accepted: accept (staff)');
  expect(page).toBe(withCurrentDiagram(page));
});
