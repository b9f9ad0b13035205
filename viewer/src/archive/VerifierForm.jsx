import { faDownload, faFileShield, faFileZipper } from '@fortawesome/free-solid-svg-icons';
import { parseLink } from '@waxmark/core';
import { useState } from 'preact/hooks';

import { ErrorText } from '../ui/ErrorText.jsx';
import { Icon } from '../ui/Icon.jsx';
import { FilePicker } from './FilePicker.jsx';

/** `initialInput` is `{ file, linkText }`, and `failureText` says why checking it gave no verdict. */
export function VerifierForm({ initialInput, failureText, trustedKeys, onSubmit }) {
    const [file, setFile] = useState(initialInput.file);
    const [linkText, setLinkText] = useState(initialInput.linkText);
    const [wasSubmitted, setWasSubmitted] = useState(false);
    const link = parseLink(linkText);
    const hasFileError = wasSubmitted && !file;
    const hasLinkError = wasSubmitted && !link;

    function handleSubmit(event) {
        event.preventDefault();
        setWasSubmitted(true);
        if (file && link) {
            onSubmit({ file, linkText, link });
        }
    }

    return (
        <div className="message verifier">
            <span className="icon-disc">
                <Icon icon={faFileShield} />
            </span>
            <div>
                <h1>Check a saved record</h1>
                <p className="secondary-text">
                    A record’s ZIP can be checked even after its link has expired. The check runs on this device, and
                    nothing is uploaded.
                </p>
            </div>
            <form className="card panel form" onSubmit={handleSubmit}>
                {failureText && file === initialInput.file && (
                    <p className="notice" role="alert">
                        <strong>This couldn’t be checked</strong> {failureText}
                    </p>
                )}
                <div className="field">
                    <label htmlFor="zip">The record’s ZIP</label>
                    <FilePicker
                        id="zip"
                        accept=".zip"
                        aria-describedby={hasFileError ? 'zip-error' : undefined}
                        icon={faFileZipper}
                        prompt="Choose the ZIP"
                        file={file}
                        onSelect={setFile}
                    />
                    {hasFileError && <ErrorText id="zip-error">Choose the ZIP to check.</ErrorText>}
                </div>
                <div className="field">
                    <label htmlFor="link">The link that you were sent</label>
                    <input
                        id="link"
                        className="text-input"
                        type="text"
                        inputMode="url"
                        autoComplete="off"
                        autoCapitalize="none"
                        spellCheck="false"
                        value={linkText}
                        aria-invalid={hasLinkError}
                        aria-describedby={hasLinkError ? 'link-error' : 'link-hint'}
                        onInput={(event) => setLinkText(event.target.value)}
                    />
                    {hasLinkError && (
                        <ErrorText id="link-error">
                            Paste the whole link. It ends in /v/ and 22 letters and digits.
                        </ErrorText>
                    )}
                    <p id="link-hint" className="caption">
                        Copy it from the message that you first got, not from inside the ZIP.
                    </p>
                </div>
                <button type="submit" className="button button-primary">
                    Check record
                </button>
            </form>
            <OfflineNotes trustedKeys={trustedKeys} />
        </div>
    );
}

function OfflineNotes({ trustedKeys }) {
    return (
        <div className="offline-notes">
            {location.protocol.startsWith('http') && (
                <a className="text-button" href={location.pathname} download="record-verifier.html">
                    <Icon icon={faDownload} />
                    Save this page to use it offline
                </a>
            )}
            <h2 className="eyebrow">Signing keys that this page trusts</h2>
            {trustedKeys.map((key) => (
                <p key={key} className="hash">
                    {key}
                </p>
            ))}
        </div>
    );
}
