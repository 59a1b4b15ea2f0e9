import { type Input, type Reply, requestFor, type Route } from '#models/base/contract';

export interface Upload {
  name: string;
  content: string | Uint8Array;
  type?: string;
}

/** Calls the server as one person. Any answer but a success throws, with the server's own words. */
export class ApiClient {
  constructor(
    private readonly origin: string,
    private readonly accessToken?: string,
  ) {}

  async call<R extends Route>(route: R, input: Input<R>, file?: Upload): Promise<Reply<R>> {
    const { url, body } = requestFor(route, input);
    return this.send(route.method, url, file ? multipart(file) : body);
  }

  async download<R extends Route>(route: R, input: Input<R>): Promise<Buffer> {
    const { url, body } = requestFor(route, input);
    return Buffer.from(await (await this.fetch(route.method, url, body)).arrayBuffer());
  }

  /** By the address below `/api`, as an operator's script would. */
  async send<T = { id: string }>(method: Route['method'], path: string, body?: object): Promise<T> {
    return (await (await this.fetch(method, path, body)).json()) as T;
  }

  private async fetch(method: Route['method'], path: string, body?: object): Promise<Response> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const reply = await fetch(`${this.origin}/api${path}`, {
      method,
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(this.accessToken && { authorization: `Bearer ${this.accessToken}` }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    if (!reply.ok) throw new Error(`${method} ${path} answered ${reply.status}: ${await reply.text()}`);
    return reply;
  }
}

function multipart({ name, content, type }: Upload): FormData {
  const form = new FormData();
  form.append('file', new Blob([content], { type }), name);
  return form;
}
