import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';

type Cleanup = () => void | Promise<void>;

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

/** Owns the child processes and temporary files of one command. */
export class Supervisor {
  private readonly cleanups: Cleanup[] = [];
  private isStopping = false;

  /** Runs `command`, and exits with its exit code after every cleanup, also on Ctrl-C or error. */
  static run(command: (supervisor: Supervisor) => Promise<number>): void {
    const supervisor = new Supervisor();
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, () => supervisor.exit(130));
    }
    command(supervisor).then(
      (exitCode) => supervisor.exit(exitCode),
      (error: Error) => supervisor.exit(1, error.message),
    );
  }

  /** Cleanups run in the reverse order of registration. */
  addCleanup(cleanup: Cleanup): void {
    this.cleanups.unshift(cleanup);
  }

  /** Interrupts `child` when the command ends. Resolves with the child's exit code. */
  async addProcess(child: ChildProcess): Promise<number> {
    const exitEvent = once(child, 'exit');
    this.addCleanup(async () => {
      if (isRunning(child)) child.kill('SIGINT');
      await exitEvent;
    });
    const [exitCode] = await exitEvent;
    return exitCode ?? 1;
  }

  /** Adds a process that the command depends on: its exit ends the command. */
  addServer(name: string, child: ChildProcess): void {
    this.addProcess(child).then((exitCode) =>
      this.exit(exitCode, exitCode === 0 ? undefined : `${name} exited with code ${exitCode}.`),
    );
  }

  private async exit(exitCode: number, errorMessage?: string): Promise<void> {
    if (this.isStopping) return;
    this.isStopping = true;
    if (errorMessage) console.error(errorMessage);
    for (const cleanup of this.cleanups) await cleanup();
    process.exit(exitCode);
  }
}
