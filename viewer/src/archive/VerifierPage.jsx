import { buildLink, canShowRecord, describeProblem, formatCount } from '@waxmark/core';
import { useState } from 'preact/hooks';

import { PrintButton } from '../record/PrintButton.jsx';
import { RecordSkeleton } from '../record/RecordSkeleton.jsx';
import { RecordView, WithheldRecord } from '../record/RecordView.jsx';
import { SealPanel } from '../record/SealPanel.jsx';
import { useSessionState } from '../record/use-session-state.js';
import { VerdictBanner } from '../record/VerdictBanner.jsx';
import { CheckingBanner } from '../ui/Banner.jsx';
import { Page } from '../ui/Page.jsx';
import { useTask } from '../ui/use-task.js';
import { ArchiveSession } from './archive-session.js';
import { WRONG_LINK_ADVICE } from './archive-wording.js';
import { wrapBrowserFile } from './browser-file.js';
import { checkZip, UncheckableZipError } from './check-zip.js';
import { LooseFilePanel } from './LooseFilePanel.jsx';
import { VerifierForm } from './VerifierForm.jsx';

const MAX_LISTED_NAMES = 5;

export function VerifierPage({ trustedKeys }) {
    const [input, setInput] = useState({ file: null, linkText: '' });
    const { status, progress, value: session, error, runTask, resetTask } = useTask();
    const result = useSessionState(session)?.result;

    function startCheck(submittedInput) {
        setInput(submittedInput);
        window.scrollTo(0, 0);
        runTask((options) => openArchive(submittedInput, { trustedKeys, ...options }));
    }

    function returnToForm() {
        session?.releaseFiles();
        window.scrollTo(0, 0);
        resetTask();
    }

    const returnButton = (
        <button type="button" className="button" onClick={returnToForm}>
            {status === 'running' ? 'Cancel' : 'Check another ZIP or link'}
        </button>
    );
    const banner =
        status === 'running' ? <CheckingBanner progress={progress} /> : result && <VerdictBanner result={result} />;
    return (
        <Page banner={banner} contentKey={status}>
            {(status === 'idle' || status === 'failed') && (
                <VerifierForm
                    initialInput={input}
                    failureText={error && describeFailure(error)}
                    trustedKeys={trustedKeys}
                    onSubmit={startCheck}
                />
            )}
            {status === 'running' && <RecordSkeleton>{returnButton}</RecordSkeleton>}
            {result && (
                <ArchiveRecord session={session} result={result} link={input.link} returnButton={returnButton} />
            )}
        </Page>
    );
}

async function openArchive({ file, link }, options) {
    const result = await checkZip({ file: wrapBrowserFile(file), slug: link.slug, ...options });
    if (result.verdict === 'unverifiable') {
        throw new UncheckableZipError(
            `${describeProblem(result.problems[0])} Don’t rely on it. If you saved this page some time ago, try a fresh copy.`,
        );
    }
    return new ArchiveSession(result);
}

function describeFailure(error) {
    return error instanceof UncheckableZipError
        ? error.message
        : 'Something went wrong while reading the ZIP. Try again.';
}

function ArchiveRecord({ session, result, link, returnButton }) {
    if (!canShowRecord(result)) {
        return <WithheldRecord advice={WRONG_LINK_ADVICE}>{returnButton}</WithheldRecord>;
    }
    return (
        <RecordView session={session} notice={result.addedNames.length > 0 && <AddedFiles names={result.addedNames} />}>
            <SealPanel result={result} link={buildLink(link.origin, link.slug)}>
                <div className="button-stack screen-only">
                    <PrintButton session={session} />
                    {returnButton}
                </div>
            </SealPanel>
            <LooseFilePanel sealed={result.sealed} />
        </RecordView>
    );
}

function AddedFiles({ names }) {
    return (
        <div className="card item-withheld">
            <strong>Added after sealing, and not shown</strong>
            <ul className="hash">
                {names.slice(0, MAX_LISTED_NAMES).map((name, index) => (
                    <li key={index} className="user-text">
                        {name}
                    </li>
                ))}
            </ul>
            {names.length > MAX_LISTED_NAMES && <p>And {formatCount(names.length - MAX_LISTED_NAMES, 'more file')}.</p>}
        </div>
    );
}
