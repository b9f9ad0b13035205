.item-heading {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: space-between;
    gap: 8px 16px;
    padding: 14px 16px;
}

.item-label {
    display: flex;
    align-items: center;
    gap: 10px;
}

.item-number {
    flex: none;
    color: var(--secondary-text);
    font-size: 0.8125rem;
}

.origin-label {
    display: inline-flex;
    align-items: center;
    gap: 6px;
    padding: 3px 9px;
    border: 1px solid;
    border-radius: 7px;
    font-size: 0.75rem;
    font-weight: 600;
}

.origin-live {
    border-color: var(--brand);
    background: var(--brand);
    color: var(--on-brand);
    letter-spacing: 0.03em;
}

.origin-attached {
    border-style: dashed;
    color: var(--secondary-text);
}

.item-time {
    flex-basis: 100%;
    color: var(--secondary-text);
    font-size: 0.8125rem;

    & time {
        display: block;
        color: var(--text);
        font-family: var(--mono-font);
        font-weight: 500;
    }

    @media (min-width: 36em) {
        flex-basis: auto;
        text-align: end;
    }
}

.note-text {
    padding: 2px 16px 16px;
    font-size: 1.0625rem;
    white-space: pre-wrap;
}

.item-withheld {
    display: grid;
    gap: 8px;
    padding: 14px 16px;
    border: 2px solid var(--error);
    background: var(--error-tint);
    font-size: 0.9375rem;

    & strong {
        display: flex;
        align-items: center;
        gap: 8px;
        color: var(--error);
    }
}

.item-details {
    border-top: 1px solid var(--line);
    font-size: 0.8125rem;
}

.item-actions {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-between;
    gap: 0 8px;
    padding-inline: 16px;

    & .error-text {
        flex-basis: 100%;
        padding-bottom: 12px;
    }
}

.item-action {
    display: flex;
    align-items: center;
    gap: 6px;
    min-height: var(--touch-target);
    padding-block: 6px;
    color: var(--secondary-text);
    text-align: start;
    text-decoration: none;

    &:hover {
        color: var(--text);
    }

    & .icon {
        font-size: 0.85em;
    }

    &[aria-expanded='true'] .icon {
        transform: scaleY(-1);
    }
}

.facts {
    display: grid;
    align-items: baseline;
    gap: 0 24px;
    padding: 0 16px 8px;

    & dt {
        color: var(--secondary-text);
    }

    & dd {
        margin-bottom: 8px;
        font-family: var(--mono-font);
        font-weight: 500;
    }

    & .hash {
        max-width: 32.5ch;
    }

    @media (min-width: 36em) {
        grid-template-columns: max-content 1fr;
    }
}
