import type { MultipartFile } from '@fastify/multipart';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { invalid, tooLarge, type Refusal } from '#models/base/refusal';
import { LIMITS } from '#models/base/limits';
import type { Exchange, Upload } from '../services/engine/context';

/** Room for the multipart framing around a file of the largest size. */
const FRAMING_BYTES = 16_384;

const fileTooLarge = (): Refusal => tooLarge('That file is larger than 25 MB.');
const noFile = (): Refusal => invalid({ file: 'Send the file as multipart form data, in a part named "file".' });
const cutShort = (): Refusal => invalid({ file: 'The upload was cut short. Send the file again.' });

export class HttpExchange implements Exchange {
  constructor(
    private readonly request: FastifyRequest,
    private readonly reply: FastifyReply,
    private readonly secure: boolean,
  ) {}

  get address(): string {
    return this.request.ip;
  }

  get isAbandoned(): boolean {
    return this.reply.raw.destroyed;
  }

  header(name: string): string | undefined {
    return this.request.headers[name]?.toString();
  }

  cookie(name: string): string | undefined {
    return this.request.server.parseCookie(this.request.headers.cookie ?? '')[this.cookieName(name)];
  }

  setCookie(name: string, value: string | undefined, maxAge?: number): void {
    const options = { httpOnly: true, sameSite: 'strict', path: '/', secure: this.secure, maxAge } as const;
    this.reply.header('set-cookie', this.request.server.serializeCookie(this.cookieName(name), value ?? '', options));
  }

  async upload(): Promise<Upload> {
    if (Number(this.header('content-length')) > LIMITS.fileBytes + FRAMING_BYTES) throw fileTooLarge();
    const part = await this.request.file().catch(() => undefined);
    if (part?.fieldname !== 'file') throw noFile();
    return { name: part.filename, mimeType: part.mimetype, stream: whole(part) };
  }

  /** Plain HTTP is only ever localhost, where not every browser keeps a Secure cookie. */
  private cookieName(name: string): string {
    return this.secure ? `__Host-${name}` : name;
  }
}

/** The parser ends an oversize file quietly, as if it were complete. */
async function* whole({ file }: MultipartFile): AsyncGenerator<Buffer> {
  try {
    yield* file as AsyncIterable<Buffer>;
  } catch {
    throw file.truncated ? fileTooLarge() : cutShort();
  }
  if (file.truncated) throw fileTooLarge();
}
