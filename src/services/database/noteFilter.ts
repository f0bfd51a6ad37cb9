import type { NoteFilter } from '@/types/query';

import type { SqlValue } from './sqlDatabase';

interface SqlCondition {
    sql: string;
    parameters: SqlValue[];
}

/** Builds a condition on the `visible_notes` view. */
export function buildFilterCondition({ color, hasAnnotation }: NoteFilter = {}): SqlCondition {
    const terms = ['TRUE'];
    const parameters: SqlValue[] = [];
    if (color !== undefined) {
        terms.push('visible_notes.color = ?');
        parameters.push(color);
    }
    if (hasAnnotation !== undefined) {
        terms.push(`visible_notes.annotation IS ${hasAnnotation ? 'NOT NULL' : 'NULL'}`);
    }
    return { sql: terms.join(' AND '), parameters };
}
