import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { TitleScreen } from '@/presentation/title/TitleScreen';
import { useTitle } from '@/presentation/title/useTitle';

export default function TitleRoute(): ReactNode {
  const { imdbId } = useLocalSearchParams<{ imdbId: string }>();
  return <TitleScreen {...useTitle(imdbId)} />;
}
