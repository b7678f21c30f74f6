import { type ChildProcessWithoutNullStreams, execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { promisify } from 'node:util';

const SERVER_DIRECTORY = 'server';
const PYTHON_PATH = '.venv/bin/python';

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await promisify(server.close).call(server);
  return port;
}

/** The real server on a scratch database. */
export class ApiServer {
  /** Everything that the server printed, including the stand-in's emails. */
  output = '';

  private constructor(
    readonly url: string,
    private readonly serverProcess: ChildProcessWithoutNullStreams,
  ) {}

  static async startServer({ isSeeded }: { isSeeded: boolean }): Promise<ApiServer> {
    const port = await findFreePort();
    const serverProcess = spawn(
      PYTHON_PATH,
      ['-m', 'dev.scratch_server', ...(isSeeded ? [] : ['--no-seed'])],
      {
        cwd: SERVER_DIRECTORY,
        env: { ...process.env, HOST: '127.0.0.1', PORT: String(port) },
      },
    );
    const server = new ApiServer(`http://127.0.0.1:${port}`, serverProcess);
    await server.waitUntilListening();
    return server;
  }

  async stopServer(): Promise<void> {
    this.serverProcess.stdin.end();
    await once(this.serverProcess, 'exit');
  }

  /** Runs a module of server/dev against this server's database. */
  async runCommand(moduleName: string, ...commandArguments: string[]): Promise<void> {
    await promisify(execFile)(PYTHON_PATH, ['-m', moduleName, ...commandArguments], {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, DATABASE_URL: /DATABASE_URL=(\S+)/.exec(this.output)?.[1] },
    });
  }

  private waitUntilListening(): Promise<void> {
    return new Promise((resolve, reject) => {
      for (const stream of [this.serverProcess.stdout, this.serverProcess.stderr]) {
        stream.setEncoding('utf8').on('data', (text: string) => {
          this.output += text;
          if (this.output.includes('Uvicorn running')) {
            resolve();
          }
        });
      }
      this.serverProcess.on('exit', () => reject(new Error(`the server exited:\n${this.output}`)));
    });
  }
}
