import { problems } from '@bike-repair/core/messages/problems';
import { refuse } from '@bike-repair/core/problem';
import type { CallerContext } from '#platform/http/route.ts';

export type Audience = 'everyone' | 'customer_and_staff' | 'staff';

export async function requireOwnPhotos(
  { db, caller }: CallerContext,
  photoIds: readonly string[],
  field: string,
): Promise<void> {
  const owned = await db('photos')
    .where({ ownerId: caller.id })
    .whereIn('id', photoIds)
    .pluck('id');
  if (owned.length < new Set(photoIds).size) refuse(problems.notFound, field);
}

/** Shows the caller's own photos to others who see the order. */
export async function attachPhotos(
  context: CallerContext,
  attachment: { orderId: string; photoIds: readonly string[]; audience: Audience; field: string },
): Promise<void> {
  const { orderId, photoIds, audience, field } = attachment;
  if (photoIds.length === 0) return;
  await requireOwnPhotos(context, photoIds, field);
  await context
    .db('order_photos')
    .insert(photoIds.map((photoId) => ({ photoId, orderId, audience })))
    .onConflict()
    .ignore();
}
