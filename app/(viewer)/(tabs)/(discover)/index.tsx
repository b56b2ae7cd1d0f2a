export { DiscoverScreen as default } from '@/presentation/discover/DiscoverScreen';
