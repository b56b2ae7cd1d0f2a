import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

export function usePageTitle(title: string): void {
  const focused = useIsFocused();
  useEffect(() => {
    if (focused) document.title = `${title} · Houselights`;
  }, [focused, title]);
}
