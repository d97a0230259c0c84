import { eraseDocumentFiles } from '#features/documents/index.ts';
import type { CallerContext } from '#platform/http/route.ts';
import { only, query, sql } from '#platform/database/query.ts';
import { enqueue } from '#platform/jobs.ts';

const signatureFields = ['author', 'driver', 'confirmedBy'];

/**
 * Takes the caller's name off the reports and transport records of the workshops that they have
 * left. The PDFs are made anew when they are next opened.
 */
export async function eraseSignatures(context: CallerContext): Promise<void> {
  const { db, caller } = context;
  const { name, workshopIds } = only(
    await query<{ name: string | null; workshopIds: string[] }>(
      db,
      sql`select name, "formerWorkshopIds" as "workshopIds" from users where id = ${caller.id}`,
    ),
  );
  if (name === null) return;

  const ids = new Set<string>();
  for (const field of signatureFields) {
    const signed = `"${field}": ${JSON.stringify(name)}`;
    const changed = await query<{ id: string }>(
      db,
      sql`update documents set content = replace(content::text, ${signed}, ${`"${field}": null`})::jsonb
        where "workshopId" = any(${workshopIds}) and strpos(content::text, ${signed}) > 0 returning id`,
    );
    for (const { id } of changed) ids.add(id);
  }
  if (ids.size > 0) await enqueue(context, eraseDocumentFiles, { ids: [...ids] });
}
