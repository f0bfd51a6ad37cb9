import { readFileSync } from 'node:fs';
import path from 'node:path';

import { mergeBook, mergeNote } from './mergeRules';

interface MergeVectors<Entity> {
    base: Entity;
    cases: ({ name: string } & Record<'stored' | 'incoming' | 'expected', Partial<Entity>>)[];
}

const VECTORS_PATH = path.join(__dirname, '../../../../server/tests/merge_vectors.json');
const vectors = JSON.parse(readFileSync(VECTORS_PATH, 'utf8'));

function testVectors<Entity>(
    merge: (stored: Entity, incoming: Entity) => Entity,
    { base, cases }: MergeVectors<Entity>,
) {
    it.each(cases)('$name', ({ stored, incoming, expected }) => {
        const merged = merge({ ...base, ...stored }, { ...base, ...incoming });

        expect(merged).toEqual({ ...base, ...expected });
    });
}

describe("mergeBook on the server's vectors", () => testVectors(mergeBook, vectors.books));
describe("mergeNote on the server's vectors", () => testVectors(mergeNote, vectors.notes));
