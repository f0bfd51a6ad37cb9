import { readFileSync } from 'node:fs';
import { createContext, runInContext } from 'node:vm';

export interface WidgetNode {
    type: string;
    props: {
        text?: string;
        modifiers?: { $type: string; url?: string }[];
        children?: unknown;
    };
}

function flattenNodes(value: unknown): WidgetNode[] {
    if (Array.isArray(value)) return value.flatMap(flattenNodes);
    if (!value || typeof value !== 'object') return [];
    const node = value as WidgetNode;
    return [node, ...flattenNodes(node.props.children)];
}

/**
 * Evaluates a serialized layout in the JavaScript runtime of expo-widgets, which
 * `npm run build:widget-runtime` writes, and lists the nodes that native code would draw.
 */
export function renderLayout(
    platform: string,
    { layout, props, environment }: { layout: unknown; props: unknown; environment: object },
): WidgetNode[] {
    const context = createContext({ console, renderArguments: [props, environment] });
    runInContext(readFileSync(`dist/widgets/${platform}.js`, 'utf8'), context);
    runInContext(`globalThis.__expoWidgetLayout = (${layout})`, context);
    const json = runInContext('JSON.stringify(__expoWidgetRender(...renderArguments))', context);
    return flattenNodes(JSON.parse(json));
}
