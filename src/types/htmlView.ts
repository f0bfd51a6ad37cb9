export interface HtmlViewProps {
    /** A whole document that needs no network and no script. */
    html: string;
    /** Read by screen readers. */
    label: string;
}
