import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import type { Backend } from '@dev/backend/startBackend';
import { createFakeJpeg } from '@dev/kobo/koboFixture';
import { LIBRA_COLOUR } from '@dev/testing/eReaderUploads';
import { buildBook, buildNote } from '@dev/testing/libraryFactories';
import { connectToBackend } from '@dev/testing/syncDevice';

import openApi from '../../server/openapi.json';
import { expect, test } from '../support/cloud';

const JPEG_BYTES = Uint8Array.from(createFakeJpeg('cover'));
const JPEG_HASH = createHash('sha256').update(JPEG_BYTES).digest('hex');
const ERROR_CODES = openApi.components.schemas.ErrorCode.enum;
const SMALLEST_BODY_LIMIT_BYTES = 16 * 1024;
const PLACEHOLDER = '@invalid@';

/** JSON texts, because JSON.stringify cannot write most of them. */
const INVALID_VALUES = [
    ...['null', 'true', '-1', '1.5', '1e400', '9223372036854775807', '-9223372036854775808'],
    ...['""', '"\\u0000"', '"\\ud800"', '"😀"', `"${'😀'.repeat(70)}"`, `"${'9'.repeat(70_000)}"`],
    ...['[]', '{}', `${'['.repeat(5_000)}${']'.repeat(5_000)}`],
];
const INVALID_BODIES = ['', '{', '{}{}', '\ufeff{}', new Uint8Array([0xff, 0xfe, 0])];
const GZIP_HEADERS = { 'Content-Encoding': 'gzip' };
/** Above every route's limit once it is decompressed. */
const OVERSIZED_BODY = gzipSync(Buffer.alloc(33 * 1024 * 1024, ' '));
const INVALID_PARAMETERS = ['%00', '%ff', '%2F', '-1', 'F'.repeat(64), 'f'.repeat(5_000)];

interface Schema {
    $ref?: string;
    type?: string | string[];
    enum?: string[];
    oneOf?: Schema[];
    items?: Schema;
    properties?: Record<string, Schema>;
}

interface Operation {
    operationId: string;
    parameters?: { name: string; in: string }[];
    requestBody?: { content: Record<string, { schema: Schema }> };
    security?: { deviceToken?: unknown }[];
}

interface TestRequest {
    body?: string | Uint8Array<ArrayBuffer>;
    headers?: Record<string, string>;
}

/** The values that a named schema or a field must have for a request to be valid. */
type Examples = Record<string, unknown>;

const paths: Record<string, Record<string, Operation>> = openApi.paths;
const schemas: Record<string, Schema> = openApi.components.schemas;

function buildExample(schema: Schema | undefined, examples: Examples): unknown {
    if (!schema) return undefined;
    const name = schema.$ref?.split('/').at(-1);
    if (name) return examples[name] ?? buildExample(schemas[name], examples);
    if (schema.oneOf) return buildExample(schema.oneOf[0], examples);
    if (schema.enum) return schema.enum[0];
    if (schema.items) return [buildExample(schema.items, examples)];
    if (schema.type === 'object') {
        const properties = Object.entries(schema.properties ?? { Text: { type: 'string' } });
        return Object.fromEntries(
            properties.map(([key, child]) => [key, examples[key] ?? buildExample(child, examples)]),
        );
    }
    return { integer: 1, boolean: true, string: 'a' }[String(schema.type)] ?? null;
}

/** Yields `value` with each of its parts in turn replaced by `PLACEHOLDER`. */
function* replaceEachPart(value: unknown): Generator<unknown> {
    yield PLACEHOLDER;
    if (value === null || typeof value !== 'object') return;
    for (const [key, part] of Object.entries(value)) {
        for (const replacement of replaceEachPart(part)) {
            yield Object.assign(structuredClone(value), { [key]: replacement });
        }
    }
}

async function setUpAccount(backend: Backend) {
    const { accountId, accessToken } = await backend.createSubscriber();
    const records = { books: [buildBook()], notes: [buildNote()] };
    const phone = await connectToBackend(backend, accountId, records);
    await phone.runSync();
    const api = phone.cloud.createApi(accountId);
    const response = await fetch(`${backend.apiUrl}/wireless/pair`, {
        method: 'POST',
        body: JSON.stringify({ code: (await api.createPairingCode()).code, device: LIBRA_COLOUR }),
    });
    const examples = {
        DeviceInfo: LIBRA_COLOUR,
        LibraryGeneration: (await api.fetchAccount()).libraryGeneration,
        Sha256Hash: JPEG_HASH,
        code: (await api.createPairingCode()).code,
    };
    return { phone, examples, accessToken, deviceToken: (await response.json()).deviceToken };
}

function* generateRequests(
    { path, parameters = [], requestBody }: Operation & { path: string },
    examples: Examples,
): Generator<TestRequest & { path: string }> {
    const example = buildExample(requestBody?.content['application/json']?.schema, examples);
    const body = example ? JSON.stringify(example) : requestBody && JPEG_BYTES;
    const formatPath = (value: string) =>
        parameters[0]?.in === 'query'
            ? `${path}?${parameters[0].name}=${value}`
            : path.replace(/{\w+}/, value);

    if (parameters.length > 0) {
        for (const value of INVALID_PARAMETERS) yield { path: formatPath(value), body };
    }
    if (!requestBody) return;
    const validPath = formatPath(JPEG_HASH);
    for (const invalidBody of INVALID_BODIES) yield { path: validPath, body: invalidBody };
    yield { path: validPath, body, headers: GZIP_HEADERS };
    yield { path: validPath, body: OVERSIZED_BODY, headers: GZIP_HEADERS };
    for (const template of example ? replaceEachPart(example) : []) {
        for (const value of INVALID_VALUES) {
            const invalidBody = JSON.stringify(template).replace(`"${PLACEHOLDER}"`, value);
            yield { path: validPath, body: invalidBody };
        }
    }
}

/** Resolves to `accepted`, to `refused`, or to the text of any other response. */
async function sendRequest(url: string, init: TestRequest & { method: string }): Promise<string> {
    try {
        const response = await fetch(url, init);
        const text = await response.text();
        if (response.ok) return 'accepted';
        const hasErrorCode = ERROR_CODES.some((code) => text.includes(`"code":"${code}"`));
        return response.status < 500 && hasErrorCode ? 'refused' : `${response.status} ${text}`;
    } catch (error) {
        // The server closes the connection without reading the rest of an oversized body.
        if ((init.body?.length ?? 0) > SMALLEST_BODY_LIMIT_BYTES) return 'refused';
        throw error;
    }
}

const operations = Object.entries(paths).flatMap(([path, item]) =>
    Object.entries(item)
        .filter(([, operation]) => operation.parameters ?? operation.requestBody)
        .map(([method, operation]) => ({ ...operation, path, method: method.toUpperCase() })),
);

for (const operation of operations) {
    test(`${operation.method} ${operation.path} survives invalid input`, async ({ backend }) => {
        const { phone, examples, accessToken, deviceToken } = await setUpAccount(backend);
        const token = operation.security?.[0]?.deviceToken ? deviceToken : accessToken;
        const unexpectedResponses: string[] = [];

        for (const { path, body, headers } of generateRequests(operation, examples)) {
            const outcome = await sendRequest(backend.apiUrl + path, {
                method: operation.method,
                headers: { Authorization: `Bearer ${token}`, Connection: 'close', ...headers },
                body,
            });
            if (outcome !== 'accepted' && outcome !== 'refused') {
                unexpectedResponses.push(`${outcome} for ${path} ${body}`.slice(0, 400));
            }
        }

        expect(unexpectedResponses).toEqual([]);
        await phone.refreshWireless();
        expect(await phone.runSync()).toMatchObject({ state: 'synced' });
        expect(await phone.readNote(buildNote().id)).toEqual(buildNote());
    });
}
