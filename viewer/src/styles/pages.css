/* The stylesheet of the viewer, home and privacy pages. A browser fetches only the font subsets that a page uses. */
@import '@fontsource/inter/400.css';
@import '@fontsource/inter/600.css';
@import '@fontsource/newsreader/600.css';
@import '@fontsource/ibm-plex-mono/latin-500.css';
@import './shared.css';
@import './site.css';
