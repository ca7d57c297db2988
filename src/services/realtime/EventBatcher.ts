import type { ServerEvent } from './EventSocket';

// This delay lets all events of one transaction arrive in the same batch.
const FIRST_BATCH_DELAY_MS = 100;
const BATCH_INTERVAL_MS = 1_000;

/** Delivers an isolated change promptly, and continuous changes once per interval. */
export class EventBatcher {
  private events: ServerEvent[] = [];
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly onBatch: (events: ServerEvent[]) => void) {}

  addEvent(event: ServerEvent): void {
    this.events.push(event);
    this.timer ??= setTimeout(() => this.flushEvents(), FIRST_BATCH_DELAY_MS);
  }

  discardEvents(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.events = [];
  }

  private flushEvents(): void {
    const { events } = this;
    this.discardEvents();
    if (events.length > 0) {
      this.timer = setTimeout(() => this.flushEvents(), BATCH_INTERVAL_MS);
      this.onBatch(events);
    }
  }
}
