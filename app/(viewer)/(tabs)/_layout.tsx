export { TabsLayout as default } from '@/presentation/shell/TabsLayout';
