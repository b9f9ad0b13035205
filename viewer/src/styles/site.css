.site-navigation {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: space-between;
    gap: 0 16px;
    padding-block: 16px;

    & .brand-link {
        font: 600 1.375rem / 1 var(--title-font);
    }

    & .mark {
        width: 1.5em;
        margin-top: -0.15em;
    }
}

.hero {
    display: grid;
    align-items: center;
    gap: 32px 64px;
    padding-block: 24px 48px;

    & h1 {
        font-size: clamp(2.75rem, 1.5rem + 5vw, 4.75rem);
        line-height: 1.05;
        letter-spacing: -0.025em;
    }

    & p {
        max-width: 34rem;
        margin-block: 16px 28px;
        font-size: 1.125rem;
    }

    & .mark {
        display: none;
    }

    @media (min-width: 56em) {
        grid-template-columns: 1fr 17rem;
        padding-block: 64px 80px;

        & .mark {
            display: grid;
            width: 100%;
        }
    }
}

.steps {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(min(100%, 15rem), 1fr));
    gap: 16px;

    & li {
        display: grid;
        align-content: start;
        gap: 8px;
        padding: 24px;
    }

    & .icon-disc {
        width: 48px;
        height: 48px;
        margin-bottom: 12px;
        font-size: 20px;
    }
}

.site-section {
    padding-block: 56px 64px;

    & h2 {
        margin-bottom: 20px;
        font-size: 2rem;
    }
}

.prose {
    display: grid;
    gap: 16px;
    width: 100%;
    max-width: 44rem;
    margin-inline: auto;
    padding-block: 24px 64px;

    & h2 {
        margin-top: 24px;
    }

    & dl > div {
        display: grid;
        gap: 4px 24px;
        padding: 16px 20px;
        font-size: 0.9375rem;
    }

    & dl > div + div {
        border-top: 1px solid var(--line);
    }

    & dt {
        font-weight: 600;
    }

    @media (min-width: 36em) {
        & dl > div {
            grid-template-columns: 8rem 1fr;
        }

        & dd {
            grid-column: 2;
        }
    }
}
