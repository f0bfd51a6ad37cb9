@font-face {
    font-family: Literata;
    font-weight: 500;
    font-display: swap;
    src: url('@expo-google-fonts/literata/500Medium/Literata_500Medium.ttf');
}

@font-face {
    font-family: Literata;
    font-weight: 600;
    font-display: swap;
    src: url('@expo-google-fonts/literata/600SemiBold/Literata_600SemiBold.ttf');
}

:root {
    --font-serif: Literata, 'Songti TC', 'Noto Serif CJK TC', 'Microsoft JhengHei', serif;
    --font-sans: system-ui, 'PingFang TC', 'Microsoft JhengHei', sans-serif;
    --font-size-caption: 0.875rem;
    --touch-target: 44px;

    color-scheme: light dark;
    accent-color: var(--color-action);
    background: var(--color-surface-base);
    color: var(--color-content-primary);
    font: 1rem / 1.4 var(--font-sans);
    -webkit-font-smoothing: antialiased;
}

* {
    box-sizing: border-box;
    margin: 0;
}

h1 {
    font: 500 clamp(2rem, 4vw, 2.875rem) / 1.22 var(--font-serif);
    letter-spacing: -0.02em;
}

h2 {
    font: 600 1.5rem / 1.33 var(--font-serif);
}

p {
    color: var(--color-content-secondary);
}

strong {
    font-weight: 600;
}

a {
    color: var(--color-accent);
}

mark {
    background: var(--color-text-highlight);
    color: inherit;
}

button,
input,
select {
    font: inherit;
}

:focus-visible {
    outline: 2px solid var(--color-accent);
    outline-offset: 2px;
}

@media (prefers-reduced-motion: reduce) {
    * {
        animation: none !important;
        transition: none !important;
    }
}
