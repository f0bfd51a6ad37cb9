.prose {
    max-width: 44rem;
    margin-inline: auto;
    color: var(--color-content-secondary);
    line-height: 1.55;
}

.prose :is(h1, h2, tbody th) {
    color: var(--color-content-primary);
}

.prose h2 {
    margin-top: var(--space-xl);
}

.prose :is(p, ul) {
    margin-top: var(--space-sm);
}

.prose table {
    width: 100%;
    margin-top: var(--space-l);
    border: 1px solid var(--color-outline);
    border-radius: var(--radius-card);
    border-spacing: 0;
    background: var(--color-surface-raised);
    font-size: 0.9375rem;
}

.prose :is(th, td) {
    padding: var(--space-sm) var(--space-m);
    text-align: center;
}

.prose th {
    font-weight: 600;
}

.prose th:first-child {
    text-align: start;
}

.prose thead {
    color: var(--color-content-muted);
    font-size: var(--font-size-caption);
}

.prose tbody :is(th, td) {
    border-top: 1px solid var(--color-outline);
}

.prose td strong {
    color: var(--color-positive);
}
