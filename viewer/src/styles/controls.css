button,
input {
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
}

button {
    cursor: pointer;
}

button:active,
a:active {
    opacity: 0.75;
}

button:disabled {
    opacity: 0.35;
    cursor: default;
}

.button,
.text-button {
    display: inline-flex;
    align-items: center;
    gap: 8px;
    min-height: var(--touch-target);
    font-size: 0.875rem;
    font-weight: 600;
    text-decoration: none;
}

.button {
    justify-content: center;
    padding: 8px 16px;
    border: 1px solid #8884;
    border-radius: var(--button-radius);
    background: var(--card);
    color: var(--text);
    text-align: center;
}

.button-primary {
    min-height: 52px;
    padding-inline: 24px;
    border-color: transparent;
    background: var(--brand);
    color: var(--on-brand);
    font-size: 1rem;
}

.text-button {
    color: var(--brand);
    text-align: start;
}

.icon-button,
.play-button {
    display: grid;
    flex: none;
    place-items: center;
    width: var(--touch-target);
    height: var(--touch-target);
    border-radius: 50%;
    font-size: 18px;
}

@media (hover: hover) {
    .button:hover {
        border-color: var(--brand);
    }

    .button-primary:hover {
        filter: brightness(1.12);
    }

    .text-button:hover {
        text-decoration: underline;
    }

    .icon-button:enabled:hover {
        background: #8883;
    }
}

.button-stack,
.field {
    display: grid;
    gap: 8px;
}

.field label {
    font-size: 0.875rem;
    font-weight: 600;
}

.form {
    display: grid;
    gap: 16px;
}

.text-input {
    width: 100%;
    min-height: 52px;
    padding: 8px 16px;
    border: 1px solid var(--secondary-text);
    border-radius: var(--button-radius);
    background: var(--card);
    outline-offset: -1px;

    &[aria-invalid='true'] {
        border-color: var(--error);
        outline-color: var(--error);
    }
}

.password-input {
    position: relative;
    display: flex;
    align-items: center;

    & .text-input {
        padding-right: 52px;
    }

    & .icon-button {
        position: absolute;
        right: 4px;
        color: var(--secondary-text);
    }
}

progress {
    display: block;
    width: 100%;
    height: 6px;
    overflow: hidden;
    border: 0;
    border-radius: 3px;
    background: #8885;
    color: var(--brand);
    appearance: none;

    &::-webkit-progress-bar {
        background: none;
    }

    &::-webkit-progress-value {
        border-radius: 3px;
        background: currentColor;
    }

    &::-moz-progress-bar {
        background: currentColor;
    }
}
