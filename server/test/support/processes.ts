import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { SERVER_DIR } from './database';

/** The server's real entry point, in a process of its own and on a free port. */
export async function startProcess(environment, args = ['--import', 'tsx', 'src/main.ts']) {
  const child = spawn(process.execPath, args, {
    cwd: SERVER_DIR,
    env: { ...environment, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  const lines = createInterface({ input: child.stdout });
  const logged = (text: string) =>
    new Promise<any>((resolve, reject) => {
      lines.on('line', line => line.includes(text) && resolve(JSON.parse(line)));
      exitCode.then(code => reject(new Error(`The server ended with ${code}`)));
    });
  const { listening } = await logged('is ready');
  return {
    url: `http://127.0.0.1:${listening.port}`,
    logged,
    /** Resolves to the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
