import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import type { SignInResponse } from '../../apps/mobile/src/api/generated/schema';
import { REPOSITORY_ROOT } from './settings';

const API_DIRECTORY = path.join(REPOSITORY_ROOT, 'apps/api');
const POLL_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 50;

/** The real dev server with an in-memory database and the sample catalog. */
export class ApiServer {
  readonly url: string;
  private readonly process: ChildProcess;
  private log = '';

  private constructor(port: number) {
    this.url = `http://127.0.0.1:${port}`;
    this.process = spawn(
      path.join(API_DIRECTORY, '.venv/bin/python'),
      ['-u', '-m', 'dev', 'serve', '--in-memory', '--host', '127.0.0.1', '--port', String(port)],
      { cwd: API_DIRECTORY },
    );
    for (const stream of [this.process.stdout, this.process.stderr]) {
      stream?.on('data', (chunk) => (this.log += chunk));
    }
  }

  static async start(port: number): Promise<ApiServer> {
    const server = new ApiServer(port);
    await server.pollUntil(() =>
      fetch(`${server.url}/health`).then(
        ({ ok }) => ok,
        () => false,
      ),
    );
    return server;
  }

  async stop(): Promise<void> {
    if (this.process.kill('SIGKILL')) await once(this.process, 'exit');
  }

  /** Runs `requestCode` and returns the sign-in code that the server then logs for `email`. */
  async captureSignInCode(email: string, requestCode: () => Promise<unknown>): Promise<string> {
    const logOffset = this.log.length;
    await requestCode();
    return this.pollUntil(
      () =>
        this.log
          .slice(logOffset)
          .split(`Sign-in code for ${email}: `)[1]
          ?.match(/^\d{6}/)?.[0],
    );
  }

  async createSession(email: string): Promise<SignInResponse> {
    const code = await this.captureSignInCode(email, () =>
      this.sendRequest('POST', '/auth/code/request', { data: { email } }),
    );
    return this.sendRequest('POST', '/auth/code/verify', { data: { email, code } });
  }

  /** Returns the JSON body, and throws unless the status is 2xx. */
  async sendRequest<Body>(
    method: string,
    route: string,
    { token, data }: { token?: string; data?: unknown } = {},
  ): Promise<Body> {
    const response = await fetch(this.url + route, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(data),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${route} returned ${response.status}: ${text}`);
    return text && JSON.parse(text);
  }

  private async pollUntil<Value>(
    getValue: () => Value | Promise<Value>,
  ): Promise<NonNullable<Value>> {
    const deadline = Date.now() + POLL_TIMEOUT_MS;
    while (this.process.exitCode === null && Date.now() < deadline) {
      const value = await getValue();
      if (value) return value;
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
    await this.stop();
    throw new Error(`The server at ${this.url} exited or timed out. Its log:\n${this.log}`);
  }
}
