export { RootLayout as default } from '@/presentation/shell/RootLayout';
export { RecoveryScreen as ErrorBoundary } from '@/presentation/shell/RecoveryScreen';
