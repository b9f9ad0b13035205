:root {
    --title-font: Newsreader, Georgia, serif;
    --mono-font: 'IBM Plex Mono', ui-monospace, monospace;

    -webkit-text-size-adjust: 100%;
    scroll-padding-top: 4rem;
}

* {
    box-sizing: border-box;
    min-width: 0;
    margin: 0;
    padding: 0;
}

body {
    background: var(--page);
    color: var(--text);
    font:
        1rem / 1.5 Inter,
        system-ui,
        sans-serif;
    overflow-wrap: break-word;
}

h1,
h2 {
    font-family: var(--title-font);
    font-weight: 600;
    line-height: 1.15;
    letter-spacing: -0.01em;
}

h1 {
    font-size: clamp(1.75rem, 1.125rem + 3vw, 2.625rem);
}

h2 {
    font-size: 1.5rem;
}

strong,
h3 {
    font-size: inherit;
    font-weight: 600;
}

ul,
ol {
    list-style: none;
}

a {
    color: var(--brand);
    text-underline-offset: 0.15em;
}

:focus-visible {
    outline: 2px solid var(--brand);
    outline-offset: 2px;
}

[hidden] {
    display: none !important;
}

.visually-hidden {
    position: absolute;
    width: 1px;
    height: 1px;
    overflow: hidden;
    clip-path: inset(50%);
}

/* Direction overrides end at the element's edge, and stacked accents cannot paint over a label or the verdict. */
.user-text {
    display: block;
    overflow: hidden;
    unicode-bidi: plaintext;

    /* Inter would otherwise draw "5x7" as "5×7", and "->" as an arrow. */
    font-variant-ligatures: no-contextual;
}

.secondary-text {
    color: var(--secondary-text);
}

.caption {
    color: var(--secondary-text);
    font-size: 0.8125rem;
}

.eyebrow {
    color: var(--secondary-text);
    font:
        600 0.75rem / 1.5 Inter,
        system-ui,
        sans-serif;
    letter-spacing: 0.06em;
    text-transform: uppercase;
}

.hash {
    font: 500 0.8125rem / 1.6 var(--mono-font);
    word-break: break-all;
    user-select: all;
}

.error-text {
    color: var(--error);
    font-size: 0.875rem;
}

.card {
    border: 1px solid var(--line);
    border-radius: var(--card-radius);
    background: var(--card);
}

.icon,
.spinner {
    display: block;
    flex: none;
    width: 1em;
    height: 1em;
}

.icon {
    overflow: visible;
    fill: currentColor;
}

.spinner {
    border: 0.125em solid;
    border-top-color: transparent;
    border-radius: 50%;
    animation: spin 0.9s linear infinite;
}

.icon-disc {
    display: grid;
    place-items: center;
    width: 64px;
    height: 64px;
    border-radius: 50%;
    background: var(--brand-tint);
    color: var(--brand);
    font-size: 24px;
}

.icon-list {
    display: grid;
    gap: 8px;

    & li {
        display: flex;
        gap: 10px;
    }

    & .icon {
        height: 1.5em;
    }
}

@keyframes spin {
    to {
        transform: rotate(1turn);
    }
}

@media (prefers-reduced-motion: reduce) {
    * {
        animation: none !important;
    }
}
