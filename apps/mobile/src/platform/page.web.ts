import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useLanguage } from './language';

export function preparePage(): Promise<void> {
  if ('serviceWorker' in navigator && !__DEV__) {
    // Later, so that fetching the rest of the app does not hold up the first screen.
    setTimeout(() => void navigator.serviceWorker.register('/service-worker.js'), 1000);
  }
  return Promise.resolve();
}

export function usePageTitle(title: string | undefined): void {
  const { language } = useLanguage();
  const focused = useIsFocused();
  useEffect(() => {
    document.documentElement.lang = language;
    if (focused && title) document.title = title;
  }, [focused, language, title]);
}
