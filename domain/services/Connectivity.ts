import type { Watchable } from '@/domain/repositories/Watchable';

/** Whether the device believes that it has a network. */
export type Connectivity = Watchable<boolean>;
