.card {
    display: flex;
    flex-direction: column;
    gap: var(--space-l);
    padding: clamp(var(--space-m), 3vw, var(--space-xl));
    border: 1px solid var(--color-outline);
    border-radius: var(--radius-sheet);
    background: var(--color-surface-raised);
    box-shadow: var(--shadow-card);
}

.card-heading {
    display: grid;
    justify-items: center;
    gap: var(--space-s);
    text-align: center;
    text-wrap: balance;
}

.stack {
    display: flex;
    flex-direction: column;
    gap: var(--space-s);
}

.caption {
    font-size: var(--font-size-caption);
}

.button {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: var(--space-s);
    min-height: 52px;
    padding: var(--space-s) var(--space-m);
    border: 0;
    border-radius: var(--radius-card);
    font-weight: 600;
    text-decoration: none;
    cursor: pointer;
    transition: scale 100ms;
}

.button:not(:disabled):active {
    scale: 0.985;
}

.button:disabled {
    opacity: 0.5;
    cursor: default;
}

.button-primary {
    background: var(--color-action);
    color: var(--color-on-action);
}

.button-primary:not(:disabled):hover {
    background: var(--color-content-primary);
}

.button-secondary {
    background: var(--color-surface-muted);
    color: var(--color-content-primary);
}

.button-secondary:not(:disabled):hover {
    box-shadow: inset 0 0 0 1px var(--color-neutral);
}

.button-plain,
.button-danger {
    min-height: var(--touch-target);
    background: none;
    color: var(--color-content-secondary);
}

.button-danger {
    color: var(--color-danger);
}

:is(.button-plain, .button-danger):not(:disabled):hover {
    background: var(--color-surface-muted);
}

.row-group,
.notice {
    border: 1px solid var(--color-outline);
    border-radius: var(--radius-card);
    background: var(--color-surface-raised);
}

.row-group {
    padding: 0;
    list-style: none;
}

.row {
    display: flex;
    gap: var(--space-sm);
    padding: var(--space-sm) var(--space-m);
    font-size: 0.9375rem;
    overflow-wrap: anywhere;
}

.row > div {
    align-self: center;
}

.row p {
    font-size: var(--font-size-caption);
}

.row-group .row + .row {
    border-top: 1px solid var(--color-outline);
}

.badge {
    display: grid;
    flex: none;
    place-items: center;
    width: 1.75rem;
    height: 1.75rem;
    border-radius: var(--radius-full);
    background: var(--color-surface-muted);
    font-size: 0.8125rem;
    font-weight: 600;
}

.badge-large {
    width: 4rem;
    height: 4rem;
    margin-bottom: var(--space-s);
}

.badge-positive {
    background: var(--color-positive);
    color: var(--color-on-action);
}

.badge-warning {
    color: var(--color-accent);
}

.badge-danger {
    color: var(--color-danger);
}

.field {
    display: grid;
    gap: var(--space-s);
    font-weight: 600;
}

.field input {
    min-width: 0;
    min-height: 52px;
    padding-inline: var(--space-m);
    border: 1px solid var(--color-content-muted);
    border-radius: var(--radius-card);
    background: var(--color-surface-base);
    color: inherit;
}

.field-error {
    color: var(--color-danger);
    font-size: var(--font-size-caption);
    font-weight: 400;
}

.checkbox {
    display: flex;
    align-items: center;
    gap: var(--space-sm);
    min-height: var(--touch-target);
    cursor: pointer;
}

.checkbox input {
    flex: none;
    width: 1.25rem;
    height: 1.25rem;
}

progress {
    width: 100%;
    height: var(--space-s);
    overflow: hidden;
    border-radius: var(--radius-full);
    appearance: none;
}

progress::-webkit-progress-bar {
    background: var(--color-surface-muted);
}

progress::-webkit-progress-value {
    background: var(--color-action);
    transition: width 200ms;
}

.address {
    padding: var(--space-sm) var(--space-m);
    border-radius: var(--radius-card);
    background: var(--color-surface-muted);
    text-align: center;
    overflow-wrap: anywhere;
    user-select: all;
}
