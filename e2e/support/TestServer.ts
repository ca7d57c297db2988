import axios, { type AxiosInstance } from 'axios';
import { randomUUID } from 'node:crypto';

import { API_URL } from './addresses';
import accounts from '../../dev/accounts.json';
import type { AuthTokens, Role } from '../../src/services/generated/api';

/** A role selects its first account in `dev/accounts.json`. */
export type AccountSelector = Role | { name: string };

export function getAccount(selector: AccountSelector): (typeof accounts)[number] {
  const account = accounts.find(({ role, name }) =>
    typeof selector === 'string' ? role === selector : name === selector.name,
  );
  if (!account) {
    throw new Error(`dev/accounts.json has no account for selector=${JSON.stringify(selector)}`);
  }
  return account;
}

/** Parses "2026-06-15 10:00" in the business time zone. */
export function parseLocalTime(text: string): Date {
  return new Date(`${text.replace(' ', 'T')}+05:30`);
}

/** Controls the real server that `server/dev/e2e.py` runs. */
export class TestServer {
  private readonly http = axios.create({ baseURL: API_URL, proxy: false });
  private readonly timeListeners: ((time: Date) => Promise<void>)[] = [];

  constructor(public currentTime: Date) {}

  async resetData(): Promise<void> {
    await this.setTime(this.currentTime);
    await this.http.post('/e2e/reset');
  }

  /** Sets the clock of the server and of every open app. */
  async setTime(time: Date): Promise<void> {
    this.currentTime = time;
    await this.http.put('/e2e/time', { time });
    await Promise.all(this.timeListeners.map(listener => listener(time)));
  }

  /** Assigns the due follow-ups and delivers the due pushes. */
  async runJobs(): Promise<void> {
    await this.http.post('/e2e/jobs');
  }

  async listPushes(): Promise<{ userId: string; title: string; body: string }[]> {
    return (await this.http.get('/e2e/pushes')).data;
  }

  addTimeListener(listener: (time: Date) => Promise<void>): void {
    this.timeListeners.push(listener);
  }

  async logIn(selector: AccountSelector): Promise<AuthTokens> {
    const { email, password } = getAccount(selector);
    return (await this.http.post('/auth/login', { email, password, deviceId: randomUUID() })).data;
  }

  async createClient(selector: AccountSelector): Promise<AxiosInstance> {
    const { accessToken } = await this.logIn(selector);
    return this.http.create({ headers: { Authorization: `Bearer ${accessToken}` } });
  }
}
