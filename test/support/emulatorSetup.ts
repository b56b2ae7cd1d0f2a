import { pointAtEmulators } from '@/dev/emulatorEnv';

pointAtEmulators();
