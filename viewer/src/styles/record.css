.record {
    display: grid;
    align-items: start;
    gap: 32px 36px;
    padding-block: 24px 32px;

    & h1 {
        padding-block: 0.12em;
    }
}

.item-list,
.record-panels {
    display: grid;
    gap: 16px;
}

.item-list {
    margin-top: 4px;
}

.panel {
    display: grid;
    gap: 14px;
    padding: 18px;
    font-size: 0.9375rem;
}

.panel.form {
    gap: 20px;
    padding: 20px;
    font-size: 1rem;
}

.panel-section {
    padding-top: 14px;
    border-top: 1px solid var(--line);
}

.seal-times dd + dt {
    margin-top: 8px;
}

.fingerprint {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
    width: 100%;
    min-height: var(--touch-target);
    margin-block: -4px -6px;
    font: 500 1.25rem / 1.3 var(--mono-font);
    text-align: start;

    & .icon {
        color: var(--secondary-text);
        font-size: 0.875rem;
    }

    & + .hash {
        max-width: 32.5ch;
        margin-top: 6px;
    }
}

.checks-sealed .icon {
    color: var(--sealed);

    @media screen and (prefers-color-scheme: dark) {
        filter: brightness(1.8);
    }
}

.checks-tampered {
    color: var(--secondary-text);
}

.check-failed {
    color: var(--error);
    font-weight: 600;
}

.originals-check {
    text-align: center;
}

.outcome {
    padding: 10px 12px;
    border-radius: 12px;
    background: var(--brand-tint);
    font-size: 0.875rem;
}

.record-contents > .button {
    float: right;
    margin-top: 4px;
}

.skeleton {
    margin-top: 16px;
    border-radius: var(--card-radius);
    background: var(--line);
    animation: pulse 1s ease-in-out infinite alternate;
}

.skeleton-title {
    width: 60%;
    height: 2.25rem;
    margin-top: 8px;
    border-radius: 10px;
}

.skeleton-line {
    width: 45%;
    height: 1rem;
}

.skeleton-large-card {
    aspect-ratio: 3 / 2;
}

.skeleton-card {
    height: 7rem;
}

@media screen and (min-width: 56em) {
    .record {
        grid-template-columns: 1fr 20rem;
        padding-bottom: 48px;
    }

    .item-list {
        margin-top: 20px;
    }

    .record-panels {
        margin-top: 8px;
    }

    .panels-link {
        display: none;
    }

    .skeleton-panel {
        height: 20rem;
        margin-top: 8px;
    }
}

/* Only where the panels fit the window. Otherwise their lower part could not be reached before the last item. */
@media screen and (min-width: 56em) and (min-height: 56em) {
    .record-panels {
        position: sticky;
        top: 3.5rem;
    }
}

@keyframes pulse {
    from {
        opacity: 0.8;
    }

    to {
        opacity: 0.45;
    }
}
