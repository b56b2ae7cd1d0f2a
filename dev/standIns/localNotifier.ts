import { createStore } from 'zustand/vanilla';
import type { Notifier } from '@/domain/services/Notifier';
import { showToast } from '@/presentation/components/toast/toast';

interface NotifierRecord {
  /** What the next request for permission is told. */
  answer: 'granted' | 'denied';
  calls: string[];
}

export const notifierRecord = createStore<NotifierRecord>(() => ({ answer: 'granted', calls: [] }));

function record(call: string): void {
  notifierRecord.setState(({ calls }) => ({ calls: [...calls, call] }));
}

/** Records its calls for the stand-ins' panel, and shows a notification that is already due as a toast. */
export const localNotifier: Notifier = {
  async requestPermission() {
    const { answer } = notifierRecord.getState();
    record(`Asked for permission: ${answer}`);
    return answer;
  },
  async schedule(date, text) {
    record(`Scheduled for ${date.toDateString()}: ${text}`);
    if (date.getTime() <= Date.now()) showToast(`Notification: ${text}`);
    return text;
  },
  cancel: async (text) => record(`Cancelled: ${text}`),
};
