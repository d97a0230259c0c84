import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useFetchAhead } from './fetch-ahead.web';
import { useLanguage } from './language';

export const preparePage = (): Promise<void> => Promise.resolve();

/** Every screen calls this, with its title if it has the page to itself. */
export function usePage(title: string | undefined): void {
  const { language } = useLanguage();
  const focused = useIsFocused();
  useEffect(() => {
    document.documentElement.lang = language;
    if (focused && title) document.title = title;
  }, [focused, language, title]);
  useFetchAhead();
}
