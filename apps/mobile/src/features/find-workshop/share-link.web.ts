export async function shareLink(title: string, path: string): Promise<'offered' | 'copied'> {
  const url = location.origin + path;
  if (typeof navigator.share !== 'function') {
    await navigator.clipboard.writeText(url);
    return 'copied';
  }
  // It rejects when the user closes the share sheet.
  await navigator.share({ title, url }).catch(() => undefined);
  return 'offered';
}
