html {
    color-scheme: light dark;
    background: var(--page);
}

/* A multiline TextInput grows with its text on a phone. */
textarea {
    field-sizing: content;
}

/* A TextInput has no focus outline on a phone. The app's fields draw their own focus state. */
#root :is(textarea, input:not([type='checkbox'])) {
    outline: none;
}

/* React Native for Web ignores a Switch's thumbColor while it is on, and sets its own colour inline. */
div:has(+ input[role='switch']) {
    background-color: var(--onBanner) !important;
}

html.framed {
    --phone-width: 390px;
    --bezel-width: 10px;
    --controls-width: 260px;
    --frame-left: min(
        50vw - var(--phone-width) / 2 - var(--bezel-width),
        100vw - var(--phone-width) - var(--controls-width) - 80px
    );
    display: flex;
    align-items: center;
    overflow: hidden;
    background: var(--brandTint);
}

/* The body is the phone's screen. Paint containment keeps modals, whose position is fixed, inside it. */
.framed body {
    contain: paint;
    box-sizing: content-box;
    width: var(--phone-width);
    height: min(844px, 100vh - 48px);
    margin-left: var(--frame-left);
    border: var(--bezel-width) solid #08090c;
    border-radius: 34px;
    background: var(--page);
    box-shadow: 0 24px 60px rgb(17 19 25 / 30%);
}

.dev-panel {
    box-sizing: border-box;
    padding: 20px;
    border: 1px solid var(--line);
    border-radius: 16px;
    background: var(--card);
    color: var(--text);
    font:
        14px/1.45 system-ui,
        sans-serif;
    accent-color: var(--brand);
}

.dev-panel h2 {
    margin: 0;
    font-size: 17px;
}

.dev-panel p,
.dev-panel small {
    margin: 4px 0 12px;
    color: var(--secondaryText);
}

.dev-panel :is(button, select, input[type='email']) {
    box-sizing: border-box;
    padding: 8px 12px;
    border: 1px solid var(--line);
    border-radius: 10px;
    background: var(--page);
    color: inherit;
    font: inherit;
}

.dev-controls {
    inset: 0 auto 0 calc(var(--frame-left) + var(--phone-width) + 56px);
    width: var(--controls-width);
}

.dev-controls :is(label, a) {
    display: flex;
    align-items: center;
    justify-content: space-between;
    min-height: 48px;
    border-top: 1px solid var(--line);
}

.dev-controls a {
    margin-bottom: -12px;
    color: var(--brand);
}

.dev-picker {
    width: 320px;
}

.dev-picker::backdrop {
    background: rgb(17 19 25 / 50%);
}

.dev-picker :is(.dev-account, input) {
    display: grid;
    width: 100%;
    min-height: 44px;
    margin: 4px 0 10px;
    text-align: left;
}

.dev-picker .dev-account small {
    margin: 0;
}

.dev-picker footer {
    display: flex;
    justify-content: end;
    gap: 8px;
}

.dev-picker footer button[type='submit'] {
    background: var(--brand);
    color: var(--onBrand);
}

/* Only the link takes clicks, so that the toast never blocks the app's header. */
.dev-toast {
    position: fixed;
    inset: 64px 16px auto;
    z-index: 10000;
    display: flex;
    justify-content: space-between;
    gap: 12px;
    padding: 12px 16px;
    border-radius: 12px;
    background: var(--text);
    color: var(--page);
    font:
        14px/1.45 system-ui,
        sans-serif;
    pointer-events: none;
}

.dev-toast a {
    color: inherit;
    pointer-events: auto;
}
