import { v4 as generateUuid } from 'uuid';

const MAX_LOGGED_COUNT = 50;

/** The app's latest mutations, by the id that the server repeats in their events. */
export class MutationLog {
  private readonly pendingIds = new Set<string>();
  private readonly responseTimesMs = new Map<string, number>();

  /** Calls `sendRequest` with a new id, and returns its result. */
  async trackRequest<Result>(sendRequest: (mutationId: string) => Promise<Result>): Promise<Result> {
    const mutationId = generateUuid();
    this.pendingIds.add(mutationId);
    try {
      const result = await sendRequest(mutationId);
      this.responseTimesMs.set(mutationId, Date.now());
      [...this.responseTimesMs.keys()]
        .slice(0, -MAX_LOGGED_COUNT)
        .forEach(id => this.responseTimesMs.delete(id));
      return result;
    } finally {
      this.pendingIds.delete(mutationId);
    }
  }

  isPending(mutationId?: string | null): boolean {
    return this.pendingIds.has(mutationId ?? '');
  }

  /** Returns undefined unless this app sent the mutation and it succeeded. */
  getResponseTimeMs(mutationId?: string | null): number | undefined {
    return this.responseTimesMs.get(mutationId ?? '');
  }
}
