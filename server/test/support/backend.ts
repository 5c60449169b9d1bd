import { createHttpAuthClient } from '@tracker/api';
import type { Result } from '@tracker/core/model';
import type { Session } from '@tracker/core/sync';

import { createScratchDatabase, type ScratchDatabase } from './scratchDatabase';
import { type ServerProcess, startServerProcess } from './serverProcess';
import { type SmtpListener, startSmtpListener } from './smtpListener';

export interface Backend {
  /** The origin of the first server process: the API and the web app. */
  url: string;
  server: ServerProcess;
  database: ScratchDatabase;
  smtp: SmtpListener;
  /** Starts another process on the same database and SMTP listener. */
  startReplica(settings?: Record<string, string>): Promise<ServerProcess>;
  /** Signs in over HTTP with the mailed code. */
  signIn(email: string): Promise<Session>;
  /** Stops every process and the listener, and drops the database. */
  stop(): Promise<void>;
}

export function unwrapResult<Value>(result: Result<Value, unknown>): Value {
  if (!result.ok) throw new Error(`Expected success, got ${JSON.stringify(result.error)}`);
  return result.value;
}

/** The built server on a scratch database, sending mail to a real SMTP listener. */
export async function startBackend(): Promise<Backend> {
  const database = await createScratchDatabase();
  const smtp = await startSmtpListener();
  const servers: ServerProcess[] = [];

  async function startReplica(settings: Record<string, string> = {}) {
    const server = await startServerProcess({
      DATABASE_URL: database.url,
      SMTP_URL: smtp.url,
      ...settings,
    });
    servers.push(server);
    return server;
  }

  const server = await startReplica();
  const authClient = createHttpAuthClient({ baseUrl: server.url });
  return {
    url: server.url,
    server,
    database,
    smtp,
    startReplica,
    async signIn(email) {
      unwrapResult(await authClient.requestCode(email));
      return unwrapResult(await authClient.verifyCode(email, smtp.readCode(email)));
    },
    async stop() {
      await Promise.all(servers.map((replica) => replica.stop('SIGKILL')));
      await smtp.stop();
      await database.drop();
    },
  };
}
