.setup-card,
.setup-card form {
    display: flex;
    flex-direction: column;
    gap: var(--space-l);
    min-width: 0;
    padding: 0;
    border: 0;
    outline: none;
}

.setup-progress {
    display: grid;
    gap: var(--space-s);
    text-align: center;
}

/* A live region must exist before its text appears, so it leaves the layout instead of the page. */
.setup-progress:empty {
    position: absolute;
}

.setup-progress progress::-webkit-progress-bar {
    background: linear-gradient(var(--color-action) 0 0) center / 30% 100% no-repeat
        var(--color-surface-muted);
    animation: setup-progress 1.2s ease-in-out infinite;
}

@keyframes setup-progress {
    from {
        background-position-x: -45%;
    }

    to {
        background-position-x: 145%;
    }
}

.field .pairing-code {
    min-height: 72px;
    font:
        600 1.875rem / 1 ui-monospace,
        monospace;
    letter-spacing: 0.12em;
    text-align: center;
    text-transform: uppercase;
}

.pairing-code[aria-invalid='true'] {
    border-color: var(--color-danger);
}

.setup-card code {
    color: var(--color-content-primary);
    font:
        0.8125rem / 1.6 ui-monospace,
        monospace;
    user-select: all;
}
