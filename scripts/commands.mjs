import { spawn } from 'node:child_process';

/** A failure whose message says all that the reader needs, so it is shown without a stack trace. */
export class SetupError extends Error {
  /** @override */
  name = 'SetupError';
}

/**
 * Progress goes to stderr, since evaluations and benchmarks print their results to stdout.
 * @param {string} message
 * @returns {void}
 */
export function report(message) {
  process.stderr.write(`${message}\n`);
}

/**
 * @param {string} program
 * @param {string[]} args
 * @param {import('node:child_process').SpawnOptions} [options]
 * @returns {Promise<{ ok: boolean, output: string }>} `output` holds whatever was piped.
 */
export function run(program, args, options = {}) {
  return new Promise((resolve) => {
    const env = { ...process.env, NG_CLI_ANALYTICS: 'false', ...options.env };
    const child = spawn(program, args, { stdio: ['ignore', 2, 2], ...options, env });
    let output = '';
    for (const stream of [child.stdout, child.stderr]) stream?.on('data', (chunk) => (output += chunk));
    child.on('error', (error) => resolve({ ok: false, output: error.message }));
    child.on('close', (code) => resolve({ ok: code === 0, output }));
  });
}

/**
 * @param {string[]} args Fixed words only: on Windows npm is a batch file, and so runs through the shell.
 * @param {import('node:child_process').SpawnOptions} [options]
 * @returns {ReturnType<typeof run>}
 */
export function npm(args, options = {}) {
  if (process.platform === 'win32') return run(['npm', ...args].join(' '), [], { ...options, shell: true });
  return run('npm', args, options);
}

/**
 * Lets every step end before reporting a failure, so that no compiler is left running.
 * @param {Promise<void>[]} steps
 * @returns {Promise<void>}
 */
export async function together(steps) {
  for (const outcome of await Promise.allSettled(steps)) if (outcome.status === 'rejected') throw outcome.reason;
}
