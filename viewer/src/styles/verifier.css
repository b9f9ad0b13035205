/* The verifier's stylesheet. Its fonts are inlined, so it has the Latin subsets only. */
@import '@fontsource/inter/latin-400.css';
@import '@fontsource/inter/latin-600.css';
@import '@fontsource/newsreader/latin-600.css';
@import '@fontsource/ibm-plex-mono/latin-500.css';
@import './shared.css';

.verifier {
    max-width: 34rem;
}

.offline-notes {
    display: grid;
    gap: 8px;
    justify-items: start;
    color: var(--secondary-text);
}

.file-picker {
    position: relative;
    display: flex;
    align-items: center;
    gap: 16px;
    padding: 16px;
    border: 1px dashed var(--secondary-text);
    border-radius: var(--button-radius);

    &:hover {
        background: var(--brand-tint);
    }

    &:focus-within {
        outline: 2px solid var(--brand);
        outline-offset: 2px;
    }

    & > .icon {
        color: var(--brand);
        font-size: 24px;
    }

    & input {
        position: absolute;
        inset: 0;
        width: 100%;
        height: 100%;
        opacity: 0;
        cursor: pointer;
    }
}

.notice {
    padding: 12px 16px;
    border-radius: 12px;
    background: var(--warning-tint);
    color: var(--warning);
    font-size: 0.875rem;

    & strong {
        display: block;
    }
}

.loose-file .item-heading {
    padding: 12px 0 0;
}

.loose-file .item-time {
    text-align: start;
}
