import { createLazyComponent } from '@/presentation/shell/createLazyComponent';

export default createLazyComponent('PlanEditorScreen');
