import type { FastifyInstance, LightMyRequestResponse } from 'fastify';
import { requestFor, type Input, type Reply, type Route } from '#models/base/contract';
import { filesApi } from '#models/files/files.api';
import { Refusal, type FieldErrors } from '#models/base/refusal';

export interface SendOptions {
  headers?: Record<string, string>;
  /** For an upload route. */
  file?: File;
}

export interface Answer {
  status: number;
  headers: LightMyRequestResponse['headers'];
  bytes: Buffer;
  /** Undefined unless the answer is JSON. */
  body: unknown;
}

/** Makes requests to the real app without a network, so the demo's data and the tests obey every rule. */
export class Actor {
  constructor(
    private readonly app: FastifyInstance,
    readonly accessToken: () => string | undefined,
  ) {}

  /** Gives the reply, or throws the `Refusal`. */
  async call<R extends Route>(route: R, input: Input<R>, options?: SendOptions): Promise<Reply<R>> {
    const { status, body } = await this.send(route, input, options);
    if (status < 300) return body as Reply<R>;
    const { code, message, fields } = body as { code: string; message: string; fields?: FieldErrors };
    throw new Refusal(status, code, `${route.method} ${route.path}: ${message}`, fields);
  }

  /** Gives the whole answer, whatever its status. */
  async send(route: Route, input: object = {}, { headers, file }: SendOptions = {}): Promise<Answer> {
    const { url, body } = requestFor(route, input);
    const token = this.accessToken();
    const form = file && new FormData();
    if (file) form?.set('file', file);
    const response = await this.app.inject({
      method: route.method,
      url: `/api${url}`,
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
      payload: form ?? body,
    });
    const isJson = String(response.headers['content-type']).startsWith('application/json');
    return {
      status: response.statusCode,
      headers: response.headers,
      bytes: response.rawPayload,
      body: isJson ? response.json() : undefined,
    };
  }
}

/** Gives the stored file's id. */
export async function upload(actor: Actor, name: string, content: string | Uint8Array): Promise<string> {
  return (await actor.call(filesApi.upload, {}, { file: new File([Buffer.from(content)], name) })).id;
}
