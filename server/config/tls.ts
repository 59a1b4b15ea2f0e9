import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import { OperatorError } from './operator-error';

export interface TlsSettings {
  certFile: string;
  keyFile: string;
}

/** Read only to serve, so that a backup needs no access to the key. */
export function readCertificate({ certFile, keyFile }: TlsSettings): { cert: Buffer; key: Buffer } {
  try {
    const pair = { cert: readFileSync(certFile), key: readFileSync(keyFile) };
    createSecureContext(pair);
    return pair;
  } catch (error) {
    throw new OperatorError(
      `TLS_CERT and TLS_KEY must name the PEM files of a certificate and its key (${(error as Error).message}).`,
    );
  }
}
