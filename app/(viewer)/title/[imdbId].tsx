import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { TitleScreen } from '@/presentation/title/TitleScreen';

export default function TitleRoute(): ReactNode {
  const { imdbId } = useLocalSearchParams<{ imdbId: string }>();
  return <TitleScreen key={imdbId} imdbId={imdbId} />;
}
