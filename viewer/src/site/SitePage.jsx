import { Mark } from '../ui/Mark.jsx';
import { Page } from '../ui/Page.jsx';

/** The frame of the pages that are about Waxmark itself. They are rendered at build time and have no script. */
export function SitePage({ children }) {
    const navigation = (
        <nav className="container site-navigation">
            <a className="brand-link" href="/">
                <Mark />
                Waxmark
            </a>
            <a className="text-button" href="/privacy">
                Privacy
            </a>
        </nav>
    );
    return <Page navigation={navigation}>{children}</Page>;
}
