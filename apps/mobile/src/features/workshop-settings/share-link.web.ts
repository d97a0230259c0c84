/** Many desk browsers have no share sheet. */
export async function shareLink(link: string): Promise<'shared' | 'copied'> {
  await navigator.clipboard.writeText(link);
  return 'copied';
}
