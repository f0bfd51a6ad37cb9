/** Fails if a source map under the directory in argv[2] lists a module from dev/ or web/. */
import { globSync, readFileSync } from 'node:fs';

interface SourceMap {
    sources?: string[];
    sections?: { map: SourceMap }[];
}

function listSources({ sources = [], sections = [] }: SourceMap): string[] {
    return [...sources, ...sections.flatMap(({ map }) => listSources(map))];
}

for (const platform of ['ios', 'android']) {
    const pattern = `${process.argv[2]}/**/${platform}/*.map`;
    const sources = globSync(pattern).flatMap((mapPath) =>
        listSources(JSON.parse(readFileSync(mapPath, 'utf8'))),
    );
    if (!sources.some((source) => /^\/?App\.tsx$/.test(source))) {
        throw new Error(`No source map that matches "${pattern}" lists App.tsx.`);
    }
    const forbiddenSources = sources.filter((source) => /^\/?(dev|web)\//.test(source));
    if (forbiddenSources.length > 0) {
        throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}.`);
    }
    console.log(`${platform}: ${sources.length} modules, none from dev/ or web/`);
}
