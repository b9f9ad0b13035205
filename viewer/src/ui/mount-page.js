import { render } from 'preact';

/** Renders `page` in place of the pre-rendered markup, or of the markup that a browser's Save Page stored. */
export function mountPage(page) {
    const root = document.getElementById('root');
    root.replaceChildren();
    render(page, root);
}
