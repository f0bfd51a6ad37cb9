interface ImportMeta {
    readonly env: { readonly EXPO_PUBLIC_API_URL?: string; readonly DEV: boolean };
}

declare module '*?worker&url' {
    const url: string;
    export default url;
}

declare module '*?url&inline' {
    const dataUrl: string;
    export default dataUrl;
}
