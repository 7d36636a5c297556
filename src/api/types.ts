import type { components, paths } from './schema';

export type Schemas = components['schemas'];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths that support `Method`. */
export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends { responses: object } ? Path : never;
}[keyof paths];

type Operation<Method extends HttpMethod, Path extends keyof paths> = paths[Path][Method];

type JsonOf<Message> = Message extends { content: { 'application/json': infer Json } } ? Json : undefined;

export type RequestBody<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { requestBody: infer Body } ? JsonOf<Body> : never;

export type RequestQuery<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { parameters: { query?: infer Query } } ? NonNullable<Query> : never;

export type ResponseBody<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { responses: infer Responses }
    ? JsonOf<Responses[Exclude<keyof Responses, 'default'>]>
    : never;

export type RequestParams<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { parameters: { path: infer Params } } ? Params : never;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
