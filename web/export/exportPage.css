.drop-zone {
    padding: var(--space-xxl) var(--space-l);
    border: 2px dashed var(--color-neutral);
    border-radius: var(--radius-tile);
    transition: background 150ms;
}

[data-dragging='true'] .card {
    outline: 2px solid var(--color-accent);
}

[data-dragging='true'] .drop-zone {
    border-color: var(--color-accent);
    background: var(--color-surface-base);
}

.stack:empty {
    display: none;
}

summary {
    width: fit-content;
    margin-inline: auto;
    padding: var(--space-sm);
    border-radius: var(--radius-card);
    color: var(--color-content-secondary);
    font-size: var(--font-size-caption);
    cursor: pointer;
}

summary:hover {
    color: var(--color-content-primary);
}

details .button + input + .caption {
    margin-top: var(--space-s);
}

.counts {
    display: grid;
    grid-template-columns: repeat(3, 1fr);
    text-align: center;
}

.counts div {
    display: flex;
    flex-direction: column-reverse;
}

.counts dd {
    font: 600 clamp(1.5rem, 3vw, 2.25rem) / 1.15 var(--font-serif);
    font-variant-numeric: tabular-nums;
}

.counts dt {
    color: var(--color-content-secondary);
    font-size: var(--font-size-caption);
}

.cover-row {
    display: flex;
    justify-content: center;
    gap: 2%;
}

.cover {
    position: relative;
    width: 15%;
    aspect-ratio: 2 / 3;
    overflow: hidden;
    border-radius: var(--radius-cover);
    object-fit: cover;
    container-type: inline-size;
}

.cover svg {
    position: absolute;
    inset: 0;
}

.cover span {
    position: absolute;
    inset: 9cqw 8cqw auto 11cqw;
    display: -webkit-box;
    overflow: hidden;
    color: var(--color-cover-title);
    font: 500 13cqw / 1.25 var(--font-serif);
    overflow-wrap: anywhere;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 4;
}

.cover-row + details:not([open]) {
    margin-bottom: calc(-1 * var(--space-m));
}

.book-list {
    max-height: 18rem;
    overflow-y: auto;
}

.book-list .row > p {
    flex: none;
    margin-inline-start: auto;
}

.visually-hidden {
    position: absolute;
    width: 1px;
    height: 1px;
    overflow: hidden;
    clip-path: inset(50%);
}
