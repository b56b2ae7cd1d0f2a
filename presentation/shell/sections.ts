import { useSegments, type Href } from 'expo-router';
import albumsOutline from 'ionicons/dist/svg/albums-outline.svg';
import albums from 'ionicons/dist/svg/albums.svg';
import compassOutline from 'ionicons/dist/svg/compass-outline.svg';
import compass from 'ionicons/dist/svg/compass.svg';
import peopleOutline from 'ionicons/dist/svg/people-outline.svg';
import people from 'ionicons/dist/svg/people.svg';
import sparklesOutline from 'ionicons/dist/svg/sparkles-outline.svg';
import sparkles from 'ionicons/dist/svg/sparkles.svg';
import walletOutline from 'ionicons/dist/svg/wallet-outline.svg';
import wallet from 'ionicons/dist/svg/wallet.svg';
import type { Glyph } from '../components/Icon';
import type { AdPlacement } from '../premium/AdSlot';

export interface Section {
  /** Its folder or file under app/(viewer)/(tabs). */
  route: string;
  href: Href;
  label: string;
  icon: Glyph;
  activeIcon: Glyph;
  /** For the two whose first screen carries a banner. */
  adPlacement?: AdPlacement;
}

export const SECTIONS: Section[] = [
  {
    route: '(discover)',
    href: '/',
    label: 'Discover',
    icon: compassOutline,
    activeIcon: compass,
    adPlacement: 'discover',
  },
  {
    route: 'library',
    href: '/library',
    label: 'Library',
    icon: albumsOutline,
    activeIcon: albums,
    adPlacement: 'library',
  },
  { route: 'pick', href: '/pick', label: 'Pick', icon: sparklesOutline, activeIcon: sparkles },
  { route: 'friends', href: '/friends', label: 'Friends', icon: peopleOutline, activeIcon: people },
  {
    route: 'subscriptions',
    href: '/subscriptions',
    label: 'Subscriptions',
    icon: walletOutline,
    activeIcon: wallet,
  },
];

export function useActiveSection(): Section | undefined {
  const segments: string[] = useSegments();
  return SECTIONS.find((section) => segments[1] === '(tabs)' && segments[2] === section.route);
}
