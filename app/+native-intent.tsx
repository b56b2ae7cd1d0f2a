export { redirectSystemPath } from '@/presentation/shell/redirectSystemPath';
