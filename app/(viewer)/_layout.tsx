export { SessionGate as default } from '@/presentation/shell/SessionGate';
