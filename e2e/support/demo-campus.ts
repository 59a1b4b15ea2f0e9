import type { Role } from '#models/access/roles';
import { expect } from '@playwright/test';
import type { ServerProcess } from '../../scripts/server-process';
import { logIn, type Person } from './campus';

export type DemoCampus = Record<Role | 'head' | 'examOfficer' | 'cashier', Person> & { server: ServerProcess };

/** Uses the sign-ins that the demo prints, as a visitor would. */
export async function enterDemo(server: ServerProcess): Promise<DemoCampus> {
  async function printed(post: string): Promise<Person> {
    const line = new RegExp(`${post}\\W+(\\S+@\\S+)\\s+(.*\\S)`);
    await expect.poll(() => server.output).toMatch(line);
    const [, email, password] = line.exec(server.output)!;
    return logIn(server, email!, password!);
  }
  return {
    server,
    admin: await printed('Administrator'),
    faculty: await printed('Faculty'),
    student: await printed('Student'),
    head: await printed('Head of department'),
    examOfficer: await printed('Exam officer'),
    cashier: await printed('Cashier'),
  };
}
