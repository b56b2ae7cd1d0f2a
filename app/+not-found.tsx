export { NotFoundScreen as default } from '@/presentation/shell/NotFoundScreen';
