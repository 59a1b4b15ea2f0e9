import * as z from 'zod/mini';
import { address, allOrNone, readVariables, type Environment } from './environment';
import { OperatorError } from './operator-error';

export interface S3Settings {
  bucket: string;
  region: string;
  /** For a store other than Amazon's. */
  endpoint: string | undefined;
  accessKeyId: string;
  secretAccessKey: string;
}

export function readS3Settings(environment: Environment): S3Settings | undefined {
  const given = readVariables(environment, {
    S3_BUCKET: z.optional(z.string().check(z.regex(/^[\w.-]+$/, 'must be the name of a bucket, not an address.'))),
    S3_ACCESS_KEY_ID: z.optional(z.string()),
    S3_SECRET_ACCESS_KEY: z.optional(z.string()),
    S3_REGION: z.optional(z.string()),
    S3_ENDPOINT: z.optional(address('https', 'http')),
  });
  const { S3_BUCKET, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY, S3_REGION, S3_ENDPOINT } = given;
  const required = allOrNone({ S3_BUCKET, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY });
  if (!required) return undefined;
  if (!S3_REGION && !S3_ENDPOINT)
    throw new OperatorError('Set S3_REGION for Amazon, or S3_ENDPOINT for another store.');
  return {
    bucket: required.S3_BUCKET,
    region: S3_REGION ?? 'us-east-1',
    endpoint: S3_ENDPOINT,
    accessKeyId: required.S3_ACCESS_KEY_ID,
    secretAccessKey: required.S3_SECRET_ACCESS_KEY,
  };
}
