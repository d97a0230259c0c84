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
    // Even setting it to what it is restyles the whole page.
    if (document.documentElement.lang !== language) document.documentElement.lang = language;
  }, [language]);
  useEffect(() => {
    if (focused && title) document.title = title;
  }, [focused, title]);
  useFetchAhead();
}
