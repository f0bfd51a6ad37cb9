import type { Library } from '@/services/database/library';
import { countRows, selectFirst, type SqlExecutor } from '@/services/database/sqlDatabase';
import type { RandomSource } from '@/services/system';

interface NoteSelection {
    source: 'all' | 'favorites';
    random: RandomSource;
    excludedNoteIds?: readonly string[];
}

interface CandidateRow {
    id: string;
}

const SAMPLE_SIZE = 64;

/**
 * Selects a random pickable note, with favorites weighted twice, or null when there is none. An
 * equal `random` sequence selects the same note from an unchanged library.
 */
export async function selectNoteId(
    { database }: Library,
    { source, random, excludedNoteIds = [] }: NoteSelection,
): Promise<string | null> {
    const condition = `pickable_notes.id NOT IN (SELECT value FROM json_each(?))
        ${source === 'favorites' ? 'AND favorite' : ''}`;
    const excludedIdsJson = JSON.stringify(excludedNoteIds);
    const candidate =
        (await sampleCandidate(database, condition, excludedIdsJson, random)) ??
        (await selectAmongAllCandidates(database, condition, excludedIdsJson, random));
    return candidate?.id ?? null;
}

/**
 * Rejection sampling, whose cost is independent of the library's size: draws random rows and takes
 * the first accepted candidate. A favorite is always accepted, any other with probability 0.5.
 */
function sampleCandidate(
    executor: SqlExecutor,
    condition: string,
    excludedIdsJson: string,
    random: RandomSource,
) {
    const draws = Array.from({ length: SAMPLE_SIZE }, () => [random(), random() < 0.5]);
    return selectFirst<CandidateRow>(
        executor,
        `SELECT pickable_notes.id FROM json_each(?) AS draw
        CROSS JOIN pickable_notes
            ON row_id = 1 + CAST((draw.value ->> 0) * (SELECT max(row_id) FROM notes) AS INTEGER)
        WHERE ${condition} AND (favorite OR draw.value ->> 1)
        ORDER BY draw.key LIMIT 1`,
        [JSON.stringify(draws), excludedIdsJson],
    );
}

/** The same distribution, for when candidates are too rare for a sample to contain one. */
async function selectAmongAllCandidates(
    executor: SqlExecutor,
    condition: string,
    excludedIdsJson: string,
    random: RandomSource,
) {
    const candidates = `SELECT id FROM pickable_notes WHERE ${condition}`;
    const weightedCandidates = `${candidates} UNION ALL ${candidates} AND favorite`;
    const parameters = [excludedIdsJson, excludedIdsJson];
    const totalWeight = await countRows(executor, weightedCandidates, parameters);
    return selectFirst<CandidateRow>(executor, `${weightedCandidates} LIMIT 1 OFFSET ?`, [
        ...parameters,
        Math.floor(random() * totalWeight),
    ]);
}
