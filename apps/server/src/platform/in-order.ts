type Results<Work> = { -readonly [Position in keyof Work]: Awaited<Work[Position]> };

/** As `Promise.all`, but it lets all finish, and of several refusals throws the first in the list. */
export async function inOrder<const Work extends readonly unknown[]>(
  work: Work,
): Promise<Results<Work>> {
  await Promise.allSettled(work);
  return Promise.all(work);
}
