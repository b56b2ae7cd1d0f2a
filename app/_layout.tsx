export { RootLayout as default } from '@/presentation/shell/RootLayout';
