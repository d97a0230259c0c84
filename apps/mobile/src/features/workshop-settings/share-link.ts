import { Share } from 'react-native';

export async function shareLink(link: string): Promise<'shared' | 'copied'> {
  await Share.share({ message: link });
  return 'shared';
}
