import { OperatorError } from '../../config/operator-error';
import { collegeAt } from '../../data/operations/operations';
import type { DatabaseLocation } from '../../storage/database';
import { isCurrent } from '../../storage/migrate';

export function describeLocation({ dataDir, databaseUrl }: DatabaseLocation): string {
  return databaseUrl ? 'the database that DATABASE_URL names' : dataDir;
}

/** For a command that must not make a campus where there is none. */
export async function existingCampus(location: DatabaseLocation): Promise<{ name: string; isCurrent: boolean }> {
  const college = await collegeAt(location);
  if (college) return { name: college.name, isCurrent: isCurrent(college.migrations) };
  throw new OperatorError(
    `There is no campus in ${describeLocation(location)}. Use the same DATA_DIR and DATABASE_URL as the server.`,
  );
}
