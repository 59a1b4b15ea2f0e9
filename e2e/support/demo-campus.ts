import { type Role, ROLE_LABELS } from '#models/access/roles';
import { expect } from '@playwright/test';
import type { ServerProcess } from '../../scripts/server-process';
import { logIn, type Person } from './campus';

export type DemoCampus = Record<Role, Person> & { server: ServerProcess };

/** Uses the sign-ins that the demo prints, as a visitor would. */
export async function enterDemo(server: ServerProcess): Promise<DemoCampus> {
  async function printed(role: Role): Promise<Person> {
    const line = new RegExp(`${ROLE_LABELS[role]}\\W+(\\S+@\\S+)\\s+(.*\\S)`);
    await expect.poll(() => server.output).toMatch(line);
    const [, email, password] = line.exec(server.output)!;
    return logIn(server, email!, password!);
  }
  return {
    server,
    admin: await printed('admin'),
    faculty: await printed('faculty'),
    student: await printed('student'),
  };
}
