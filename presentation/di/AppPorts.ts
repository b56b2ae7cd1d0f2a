import { createContext, use, type ComponentType } from 'react';
import type { Ports } from '@/domain/Ports';
import type { Billing } from '@/domain/services/Billing';
import type { AdSlot } from '../premium/AdSlot';

/** What an entry point hands the app. */
export interface AppPorts extends Ports {
  /** Resolves to nothing when the viewer cancels. */
  promptForGoogleToken: () => Promise<string | undefined>;
  /** Without one, the paywall says that purchases are unavailable. */
  billing?: Billing;
  /** Without one, there is no banner. */
  adSlot?: AdSlot;
  reportCrash?: (error: Error) => void;
  /** Drawn above every screen, for an adapter that has a view of its own. */
  Overlay?: ComponentType;
}

export const PortsContext = createContext<AppPorts | undefined>(undefined);

export function usePorts(): AppPorts {
  const ports = use(PortsContext);
  if (!ports) throw new Error('usePorts was called outside the app’s root.');
  return ports;
}
