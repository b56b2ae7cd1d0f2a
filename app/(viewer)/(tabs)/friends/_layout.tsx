export { PlainStack as default } from '@/presentation/shell/PlainStack';
