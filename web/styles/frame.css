.frame {
    display: grid;
    grid-template: auto 1fr auto / minmax(0, 1fr);
    gap: var(--space-xxl);
    max-width: 1180px;
    min-height: 100vh;
    margin-inline: auto;
    padding: var(--space-l) clamp(var(--space-m), 5.5vw, 64px);
}

.frame-header,
.frame-header nav {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    column-gap: var(--space-xl);
}

.frame-header a {
    display: flex;
    align-items: center;
    min-height: var(--touch-target);
    text-decoration: none;
}

.wordmark {
    margin-inline-end: auto;
    color: inherit;
    font: 600 1.5rem / 1.1 var(--font-serif);
    letter-spacing: -0.02em;
}

.frame-header nav a,
.language-select {
    color: var(--color-content-secondary);
    font-size: var(--font-size-caption);
}

.frame-header nav a:hover,
.frame-header nav a[aria-current] {
    color: var(--color-content-primary);
}

.frame-header nav a[aria-current] {
    font-weight: 600;
}

.language-select {
    display: flex;
    align-items: center;
    gap: var(--space-xs);
}

.language-select select {
    field-sizing: content;
    min-height: var(--touch-target);
    border: 0;
    background: var(--color-surface-base);
    color: inherit;
    cursor: pointer;
}

.frame-footer {
    color: var(--color-content-muted);
    font-size: var(--font-size-caption);
}

.task-layout {
    display: grid;
    grid-template-columns: minmax(0, 47fr) minmax(0, 51fr);
    align-items: start;
    gap: var(--space-xl) 72px;
    padding-top: var(--space-sm);
}

.task-introduction h1 mark {
    display: block;
    width: fit-content;
    margin-top: var(--space-xs);
}

.task-introduction > p {
    margin-block: var(--space-sm) var(--space-l);
    font-size: 1.0625rem;
    line-height: 1.55;
}

@media (width < 900px) {
    .frame {
        gap: var(--space-l);
    }

    .task-layout {
        grid-template-columns: minmax(0, 1fr);
    }

    .frame-header nav {
        order: 1;
        column-gap: var(--space-l);
        width: 100%;
    }
}
