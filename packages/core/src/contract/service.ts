import * as v from 'valibot';
import { endpoint } from './endpoint.ts';

export const getService = endpoint({
  method: 'GET',
  path: '/api/service',
  summary: 'How this installation is set up, as far as the app needs to know',
  access: 'public',
  response: v.object({ demo: v.boolean() }),
});
