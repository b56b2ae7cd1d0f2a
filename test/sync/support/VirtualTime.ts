import { setImmediate as microtasksDone } from 'node:timers/promises';

interface Appointment {
  at: number;
  action: () => void;
}

/** True time in a simulation. It moves only when told to, from one timer to the next. */
export class VirtualTime {
  now = Date.UTC(2027, 0, 7, 9);
  private appointments: Appointment[] = [];

  after(ms: number, action: () => void): () => void {
    const appointment = { at: this.now + ms, action };
    const place = this.appointments.findLastIndex(({ at }) => at <= appointment.at) + 1;
    this.appointments.splice(place, 0, appointment);
    return () => {
      this.appointments = this.appointments.filter((other) => other !== appointment);
    };
  }

  sleep(ms: number): Promise<void> {
    return new Promise((resolve) => this.after(ms, resolve));
  }

  async pass(ms: number): Promise<void> {
    const end = this.now + ms;
    await microtasksDone();
    for (let [next] = this.appointments; next && next.at <= end; [next] = this.appointments) {
      this.now = next.at;
      while (this.appointments[0]?.at === this.now) this.appointments.shift()?.action();
      await microtasksDone();
    }
    this.now = end;
  }
}
