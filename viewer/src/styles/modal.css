.has-modal {
    overflow: hidden;
}

/* A sticky element is a stacking context, which would keep a dialog inside it below the banner. */
.has-modal .record-panels {
    z-index: 3;
}

.modal-backdrop {
    position: fixed;
    inset: 0;
    z-index: 3;
    display: flex;
    overflow-y: auto;
    background: #000a;

    & > * {
        outline: 0;
    }
}

.sheet {
    width: 100%;
    max-width: 36rem;
    margin: auto auto 0;
    padding: 16px var(--screen-padding) 28px;
    border-radius: var(--card-radius) var(--card-radius) 0 0;
    background: var(--card);

    @media (min-width: 38em) {
        margin: auto;
        padding-inline: 28px;
        border-radius: var(--card-radius);
    }
}

.sheet-heading {
    display: flex;
    align-items: start;
    justify-content: space-between;
    gap: 8px;
    margin: 0 -10px 16px 0;

    & h2 {
        padding-top: 10px;
    }
}

.proof-limits {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(min(100%, 20rem), 1fr));
    gap: 24px 48px;
    font-size: 0.9375rem;

    & ul {
        gap: 12px;
        margin-top: 8px;
    }

    & .icon {
        color: var(--brand);
    }
}

.photo-viewer {
    display: flex;
    flex: 1;
    flex-direction: column;
    background: var(--card);
}

.full-screen-heading {
    display: grid;
    grid-template-columns: 1fr auto;
    align-items: center;
    min-height: 4.25rem;
    padding-right: 8px;
}

.photo-stage {
    position: relative;
    flex: 1;
    min-height: 160px;
    overflow: hidden;
    background: #000;
    cursor: zoom-in;
    touch-action: none;
    user-select: none;

    &.is-zoomed {
        cursor: grab;
    }

    & img {
        position: absolute;
        width: 100%;
        height: 100%;
        background: center / contain no-repeat;
        object-fit: contain;
    }
}

.photo-viewer-controls {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: space-between;
    gap: 0 24px;
    padding: 8px;
    background: var(--card);

    & p {
        flex: 1 1 22rem;
        padding: 4px 8px;
        color: var(--secondary-text);
        font-size: 0.8125rem;
    }

    & div {
        display: flex;
        gap: 4px;
    }
}
