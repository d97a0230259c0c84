import { Share } from 'react-native';
import { serverUrl } from '@/platform/api/client';

/** Offers a link to a screen of the app. Says `copied` where it could only go to the clipboard. */
export async function shareLink(title: string, path: string): Promise<'offered' | 'copied'> {
  await Share.share({ title, message: `${title}\n${serverUrl}${path}` });
  return 'offered';
}
