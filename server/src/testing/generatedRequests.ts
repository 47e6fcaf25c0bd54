import fc from 'fast-check';
import type { TestClient } from './client';

// Requests generated from the server's own OpenAPI description, so a new route is covered once it exists.

interface Schema {
  type?: string | string[];
  format?: string;
  pattern?: string;
  enum?: unknown[];
  const?: unknown;
  minimum?: number;
  items?: Schema;
  properties?: Record<string, Schema>;
  required?: string[];
  anyOf?: Schema[];
  oneOf?: Schema[];
}

interface Described {
  parameters?: { name: string; in: string; required?: boolean; schema: Schema }[];
  requestBody?: { content: Record<string, { schema?: Schema }> };
  security?: unknown[];
}

export interface Route {
  method: string;
  path: string;
  isPublic: boolean;
  params: Schema;
  query: Schema;
  body?: Schema;
}

export interface Parts {
  params: Record<string, unknown>;
  query: Record<string, unknown>;
  body?: unknown;
}

export async function listRoutes(client: TestClient): Promise<Route[]> {
  const { paths } = await client.get<{ paths: Record<string, Record<string, Described>> }>('/openapi.json');
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { parameters = [], requestBody, security }]) => {
      const objectOf = (place: string): Schema => {
        const own = parameters.filter((parameter) => parameter.in === place);
        return {
          properties: Object.fromEntries(own.map(({ name, schema }) => [name, schema])),
          required: own.filter(({ required }) => required).map(({ name }) => name),
        };
      };
      return {
        method: method.toUpperCase(),
        path,
        isPublic: security?.length === 0,
        params: objectOf('path'),
        query: objectOf('query'),
        body: requestBody && (requestBody.content['application/json']?.schema ?? {}),
      };
    }),
  );
}

/** Valid values for the fields whose rules a JSON schema cannot state. */
const KNOWN: Record<string, unknown> = {
  email: 'someone@example.com',
  currency: 'EUR',
  timeZone: 'UTC',
  yearStart: '04-06',
  exchangeRate: '1.17',
  memberNames: {},
  color: '#123456',
  merchantLogoUrl: '/logos/tesco',
};

const JUNK = fc.oneof(
  fc.constantFrom<unknown>(
    ...[null, true, [], {}, [null], [[]], { length: 1 }],
    ...[-1, 0, 0.5, 2 ** 31, 2 ** 53, -1e308],
    ...['', ' ', '\0', '\ud800', "'; drop table users; --", '<script>', '%', '__proto__', 'constructor'],
    ...['x'.repeat(3_000), '2025-02-30', '0000-01-01', '9999-12-31', '9999-12-31T23:59:59-23:59'],
    '00000000-0000-0000-0000-000000000000',
  ),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Values that fit the schema, apart from about one part in `1 / junkShare`. `idFor` supplies the UUIDs. */
function valuesOf(schema: Schema, name: string, idFor: IdSource, junkShare: number): fc.Arbitrary<unknown> {
  const inner = (part: Schema, partName = name) => valuesOf(part, partName, idFor, junkShare);
  const fitting = (): fc.Arbitrary<unknown> => {
    const choices = schema.anyOf ?? schema.oneOf;
    if (choices) return fc.oneof(...choices.map((choice) => inner(choice)));
    if (schema.enum ?? 'const' in schema) return fc.constantFrom(...(schema.enum ?? [schema.const]));
    if (schema.properties) return objectsOf(schema, idFor, junkShare);
    if (schema.items) return fc.array(inner(schema.items), { minLength: 1, maxLength: 2 });
    if (schema.format === 'uuid') return idFor(name);
    if (schema.format === 'date') return fc.constant('2025-03-01');
    if (schema.format === 'date-time') return fc.constant('2025-03-01T12:00:00Z');
    if (schema.type === 'boolean') return fc.boolean();
    if (schema.type === 'null') return fc.constant(null);
    if (schema.type === 'integer' || schema.type === 'number')
      return fc.constant(Math.max(schema.minimum ?? 1, 1));
    return fc.constant(KNOWN[/Currency$/.test(name) ? 'currency' : name] ?? 'word');
  };
  if (junkShare === 0) return fitting();
  return fc.oneof(
    { arbitrary: fitting(), weight: Math.round(1 / junkShare) },
    { arbitrary: JUNK, weight: 1 },
  );
}

function objectsOf({ properties = {}, required = [] }: Schema, idFor: IdSource, junkShare: number) {
  const fields = Object.entries(properties).map(([name, part]) => [
    name,
    valuesOf(part, name, idFor, junkShare),
  ]);
  return fc.record(Object.fromEntries(fields), { requiredKeys: required }) as fc.Arbitrary<
    Record<string, unknown>
  >;
}

type IdSource = (fieldName: string) => fc.Arbitrary<string>;

export function requestsFor(route: Route, idFor: IdSource, junkShare: number): fc.Arbitrary<Parts> {
  return fc.record({
    params: objectsOf(route.params, idFor, junkShare),
    query: objectsOf(route.query, idFor, junkShare),
    body: route.body ? valuesOf(route.body, '', idFor, junkShare) : fc.constant(undefined),
  });
}

export async function sendParts(client: TestClient, route: Route, { params, query, body }: Parts) {
  const encode = (value: unknown) => {
    const text = typeof value === 'string' ? value : JSON.stringify(value);
    return new URLSearchParams({ v: text }).toString().slice(2);
  };
  const path = route.path.replace(/\{([^}]+)\}/g, (_, name: string) => encode(params[name]));
  const search = Object.entries(query).map(([name, value]) => `${name}=${encode(value)}`);
  const response = await client.fetch(`${path}?${search.join('&')}`, {
    method: route.method,
    redirect: 'manual',
    ...(body === undefined
      ? {}
      : { body: JSON.stringify(body), headers: { 'content-type': 'application/json' } }),
  });
  const isStream = response.headers.get('content-type') === 'text/event-stream';
  const text = isStream ? await response.body?.cancel().then(() => '') : await response.text();
  return { status: response.status, text: text ?? '' };
}
