// The entry point of the page at /verify. build.js inlines its bundle, so that the page works as a single saved file.
import { VerifierPage } from './archive/VerifierPage.jsx';
import { mountPage } from './ui/mount-page.js';

const trustedKeys = document.querySelector('meta[name="trusted-keys"]').content.split(',');
mountPage(<VerifierPage trustedKeys={trustedKeys} />);
