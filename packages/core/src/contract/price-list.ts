import * as v from 'valibot';
import { endpoint } from './endpoint.ts';
import { byId, pageOf } from './fields.ts';

const price = v.object({
  id: v.string(),
  /** A language that the workshop left out has the name from another. */
  names: v.object({ da: v.string(), en: v.string(), de: v.string() }),
  amountOre: v.number(),
});
export type Price = v.InferOutput<typeof price>;

export const listPrices = endpoint({
  method: 'GET',
  path: '/api/workshops/:id/prices',
  summary: 'A workshop’s whole price list, VAT included',
  access: 'public',
  params: byId,
  response: pageOf(price),
});
