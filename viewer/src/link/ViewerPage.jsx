import { faLinkSlash, faRotateRight } from '@fortawesome/free-solid-svg-icons';
import { BRANDING_TEXT, canShowRecord, describeProblem } from '@waxmark/core';
import { useLayoutEffect } from 'preact/hooks';

import { RecordSkeleton } from '../record/RecordSkeleton.jsx';
import { WithheldRecord } from '../record/RecordView.jsx';
import { useSessionState } from '../record/use-session-state.js';
import { VerdictBanner } from '../record/VerdictBanner.jsx';
import { CheckingBanner } from '../ui/Banner.jsx';
import { setDocumentIdentity } from '../ui/document-identity.js';
import { Mark } from '../ui/Mark.jsx';
import { Message } from '../ui/Message.jsx';
import { Page } from '../ui/Page.jsx';
import { describeRequestError, UNAVAILABLE_TITLE } from './link-wording.js';
import { LinkRecord } from './LinkRecord.jsx';
import { LockNotice } from './LockNotice.jsx';
import { PasswordPrompt } from './PasswordPrompt.jsx';

/** The page at a record's link. `session` is a LinkSession. */
export function ViewerPage({ session }) {
    const state = useSessionState(session);
    const { phase, result } = state;
    const hasVerdict = phase === 'checked' && result.verdict !== 'unverifiable';
    // A reply whose seal fails may be another record's, so it does not tell the tier either.
    const isRecordShown = hasVerdict && canShowRecord(result);
    const hasBranding = isRecordShown && state.reply.branding === true;
    const title = isRecordShown ? result.sealed.title : undefined;
    useLayoutEffect(() => setDocumentIdentity({ title, hasBranding }), [title, hasBranding]);

    const banner = (
        <>
            {phase === 'checking' && <CheckingBanner progress={state.progress} />}
            {hasVerdict && <VerdictBanner result={result} />}
        </>
    );
    const footer = hasBranding && (
        <a className="brand-link" href="/">
            <Mark />
            {BRANDING_TEXT}
        </a>
    );
    return (
        <Page banner={banner} footer={footer} hasPrivacyLink contentKey={phase}>
            <ViewerContent session={session} state={state} />
        </Page>
    );
}

export function UnavailableMessage() {
    return (
        <Message
            icon={faLinkSlash}
            title={UNAVAILABLE_TITLE}
            text="It may have been deleted, or its link may have expired. Make sure that you have the whole link, or ask the person who sent it."
        />
    );
}

function ViewerContent({ session, state }) {
    const { phase, result } = state;
    if (phase === 'checking') {
        return <RecordSkeleton />;
    }
    if (phase === 'password') {
        return <PasswordPrompt session={session} attemptsLeft={state.attemptsLeft} />;
    }
    if (phase === 'locked') {
        return <LockNotice session={session} lockedUntil={state.lockedUntil} />;
    }
    if (phase === 'unavailable') {
        return <UnavailableMessage />;
    }
    if (phase === 'error' || result.verdict === 'unverifiable') {
        return (
            <Message icon={faRotateRight} title="This record couldn’t be checked" text={describeLoadError(state)}>
                <button type="button" className="button button-primary" onClick={() => session.openLink()}>
                    Retry
                </button>
            </Message>
        );
    }
    if (!canShowRecord(result)) {
        return <WithheldRecord advice="Tell the person who sent you the link." />;
    }
    return <LinkRecord session={session} result={result} reply={state.reply} />;
}

function describeLoadError({ phase, errorCode, result }) {
    if (phase === 'error') {
        return describeRequestError(errorCode);
    }
    const sealProblem = result.problems.find(({ code }) => code !== 'unreadable');
    return sealProblem
        ? `${describeProblem(sealProblem)} It is not shown until it can be checked.`
        : 'Its files couldn’t be read just now. That doesn’t mean that anything was changed. Try again in a moment.';
}
