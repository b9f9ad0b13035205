.media-frame {
    position: relative;
    width: 100%;
    min-height: 9rem;
    max-height: min(85vh, 44rem);
    border-top: 1px solid var(--line);
    background: #8882;

    & > * {
        position: absolute;
        inset: 0;
    }

    & > *,
    & img {
        width: 100%;
        height: 100%;
        object-fit: contain;
    }

    & img {
        position: absolute;
        inset: 0;
    }

    & video {
        background: #000;
    }
}

.media-placeholder {
    display: flex;
    overflow: auto;

    & > * {
        margin: auto;
    }

    & > .spinner {
        color: var(--secondary-text);
        font-size: 24px;
    }
}

.media-notice {
    display: grid;
    justify-items: center;
    gap: 12px;
    padding: 12px 16px 16px;
    font-size: 0.875rem;
    text-align: center;
}

.photo-button {
    cursor: zoom-in;
}

.photo-button-hint {
    position: absolute;
    right: 12px;
    bottom: 12px;
    padding: 10px;
    border-radius: 50%;
    background: #0009;
    color: #fff;
    font-size: 12px;
}

.play-button {
    background: var(--brand);
    color: var(--on-brand);
    font-size: 16px;
}

.video-player .playback-controls {
    gap: 0 8px;
    padding: 8px 8px 8px 16px;

    & input {
        flex-basis: 2.5rem;
    }
}

.video-player[role='dialog'] {
    position: fixed;
    inset: 0;
    z-index: 4;
    display: flex;
    flex-direction: column;
    overflow-y: auto;
    outline: 0;
    background: var(--card);

    & .media-frame {
        flex: 1 1 0;
        max-height: none;
    }
}

.playback-controls {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 0 12px;
    padding: 0 16px 14px;
    font: 500 0.8125rem / 1.5 var(--mono-font);

    & input {
        flex: 1 1 4rem;
        height: var(--touch-target);
        background: linear-gradient(to right, var(--brand) var(--played), #8885 0) center / 100% 4px no-repeat;
        appearance: none;
        cursor: pointer;
    }

    & input::-webkit-slider-thumb {
        width: 14px;
        height: 14px;
        border-radius: 50%;
        background: var(--brand);
        appearance: none;
    }

    & input::-moz-range-thumb {
        border: 0;
        background: var(--brand);
    }
}
