.page {
    display: flex;
    flex-direction: column;
    min-height: 100vh;
}

.container {
    width: 100%;
    max-width: 68.25rem;
    margin-inline: auto;
    padding-inline: var(--screen-padding);
}

main {
    display: flex;
    flex: 1;
    flex-direction: column;
}

.script-notice {
    padding: var(--screen-padding);
    background: var(--warning-tint);
    color: var(--warning);
}

.banner {
    position: relative;
    z-index: 2;
    background: var(--checking);
    color: var(--on-banner);

    & a,
    & progress {
        color: inherit;
        outline-color: currentColor;
    }

    & progress {
        max-width: 24rem;
        margin-top: 6px;
    }
}

.banner-sealed {
    background: var(--sealed);
}

.banner-tampered {
    background: var(--tampered);
}

.banner-content {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 4px 16px;
    min-height: 6rem;
    padding-block: 16px;
    font-size: 0.9375rem;
    line-height: 1.4;
    text-wrap: pretty;

    & > .icon,
    & > .spinner {
        font-size: 36px;
    }

    & > .icon {
        animation: appear 0.25s ease-out;
    }
}

.banner-text {
    flex: 1 1 11rem;
}

.banner-title {
    display: block;
    font-size: 1.3125rem;
    letter-spacing: 0.07em;
}

.banner-checking .banner-title {
    letter-spacing: 0;
}

.tampered-reminder {
    position: fixed;
    inset: 0 0 auto;
    z-index: 1;
    background: var(--tampered);
    color: var(--on-banner);
    font-size: 0.875rem;
    font-weight: 600;

    & .container {
        display: flex;
        align-items: center;
        gap: 8px;
        padding-block: 10px;
    }
}

.message {
    display: grid;
    gap: 20px;
    width: 100%;
    max-width: 26rem;
    margin: auto;
    padding-block: 40px 56px;

    & h1 {
        margin-bottom: 8px;
        font-size: 2rem;
    }
}

.countdown {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: space-between;
    gap: 0 16px;
    padding: 12px 20px;

    & strong {
        font: 500 1.75rem / 1.5 var(--mono-font);
    }
}

.footer {
    border-top: 1px solid var(--line);
    color: var(--secondary-text);
    font-size: 0.8125rem;
}

.footer p a {
    color: inherit;
}

.footer-content {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: space-between;
    gap: 4px 24px;
    padding-block: 16px;
}

.brand-link {
    display: flex;
    align-items: center;
    gap: 8px;
    min-height: var(--touch-target);
    color: var(--text);
    font-size: 0.875rem;
    font-weight: 600;
    text-decoration: none;
}

.mark {
    display: grid;
    flex: none;
    width: 1.75em;
}

@keyframes appear {
    from {
        opacity: 0;
        transform: scale(1.4);
    }
}
