/** Starts the API server, Metro and the browser preview, and stops them together. */
import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { prepareDatabase } from './prepareDatabase';
import {
  createServerEnvironment,
  exitWithError,
  PROJECT_DIRECTORY,
} from './serverProcess';

const HOST = '127.0.0.1';
const STOP_TIMEOUT_MS = 3000;

interface Service {
  name: string;
  portVariable: string;
  defaultPort: number;
  createCommand(port: number): string[];
}

const services: Service[] = [
  {
    name: 'API',
    portVariable: 'PORELIGHT_PORT',
    defaultPort: 8000,
    createCommand: port => [
      'python',
      'server/manage.py',
      'runserver',
      `${HOST}:${port}`,
    ],
  },
  {
    name: 'Metro',
    portVariable: 'RCT_METRO_PORT',
    defaultPort: 8081,
    createCommand: port => [
      'react-native',
      'start',
      '--no-interactive',
      '--host',
      HOST,
      '--port',
      `${port}`,
    ],
  },
  {
    name: 'Preview',
    portVariable: 'PORELIGHT_PREVIEW_PORT',
    defaultPort: 5173,
    createCommand: port => [
      'vite',
      'dev/preview',
      '--clearScreen',
      'false',
      '--port',
      `${port}`,
    ],
  },
];

function getPort(service: Service): number {
  return Number(process.env[service.portVariable] ?? service.defaultPort);
}

async function checkPortIsFree(service: Service): Promise<void> {
  const port = getPort(service);
  try {
    const server = createServer().listen(port, HOST);
    await once(server, 'listening');
    server.close();
  } catch {
    exitWithError(
      `${service.name} cannot use port ${port}. Stop the program that has it, or set ${service.portVariable}.`,
    );
  }
}

function signalProcessGroups(
  children: ChildProcess[],
  signal: NodeJS.Signals,
): void {
  for (const child of children) {
    try {
      process.kill(-child.pid!, signal);
    } catch {
      // The process group has already exited.
    }
  }
}

async function runServices(): Promise<void> {
  await Promise.all(services.map(checkPortIsFree));
  const env = createServerEnvironment();
  prepareDatabase(env);

  const children = services.map(service => {
    const [command = '', ...args] = service.createCommand(getPort(service));
    console.log(`${service.name}: http://${HOST}:${getPort(service)}`);
    // Each service gets its own process group, so its children stop with it.
    return spawn(command, args, {
      cwd: PROJECT_DIRECTORY,
      env,
      detached: true,
      stdio: ['ignore', 'inherit', 'inherit'],
    });
  });
  process.on('exit', () => signalProcessGroups(children, 'SIGKILL'));

  function stopServices(exitCode: number): void {
    process.exitCode ??= exitCode;
    signalProcessGroups(children, 'SIGTERM');
    setTimeout(() => process.exit(), STOP_TIMEOUT_MS).unref();
  }
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => stopServices(0));
  }
  children.forEach(child => child.on('exit', () => stopServices(1)));
}

void runServices();
