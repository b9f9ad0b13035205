import { faEye, faEyeSlash, faLock } from '@fortawesome/free-solid-svg-icons';
import { useLayoutEffect, useRef, useState } from 'preact/hooks';

import { ErrorText } from '../ui/ErrorText.jsx';
import { IconButton } from '../ui/IconButton.jsx';
import { Message } from '../ui/Message.jsx';
import { Spinner } from '../ui/Spinner.jsx';
import { useTask } from '../ui/use-task.js';
import { describeWrongPassword } from './link-wording.js';

// What a messenger or a keyboard adds to a password, and a masked field hides.
const PASSWORD_HINTS = [
    { pattern: /^\s|\s$/, text: 'It starts or ends with a space.' },
    { pattern: /\p{Cf}/u, text: 'It has an invisible character, so type it instead of pasting it.' },
    { pattern: /[‘’“”]/, text: 'It has a curly quote, which may need to be a straight one.' },
];

export function PasswordPrompt({ session, attemptsLeft }) {
    const inputRef = useRef(null);
    const [isRevealed, setIsRevealed] = useState(false);
    const [submittedPassword, setSubmittedPassword] = useState(null);
    const { status, runTask } = useTask();
    const isSubmitting = status === 'running';
    const errorText = isSubmitting ? null : describePasswordError(submittedPassword, attemptsLeft);
    useLayoutEffect(() => inputRef.current.focus(), []);

    async function handleSubmit(event) {
        event.preventDefault();
        const input = inputRef.current;
        // A double tap must not cost two attempts.
        if (isSubmitting) {
            return;
        }
        setSubmittedPassword(input.value);
        if (input.value !== '') {
            await runTask(() => session.submitPassword(input.value));
        }
        input.focus();
        input.select();
    }

    return (
        <Message icon={faLock} title="This record needs a password" text="Ask the person who sent you the link.">
            <form className="form" onSubmit={handleSubmit}>
                <div className="field">
                    <label htmlFor="password">Password</label>
                    <div className="password-input">
                        <input
                            ref={inputRef}
                            id="password"
                            className="text-input"
                            type={isRevealed ? 'text' : 'password'}
                            autoComplete="off"
                            autoCapitalize="none"
                            spellCheck="false"
                            enterKeyHint="go"
                            aria-invalid={errorText !== null}
                            aria-describedby={errorText && 'password-error'}
                        />
                        <IconButton
                            icon={isRevealed ? faEyeSlash : faEye}
                            label={isRevealed ? 'Hide what I type' : 'Show what I type'}
                            onClick={() => setIsRevealed(!isRevealed)}
                        />
                    </div>
                    {errorText && <ErrorText id="password-error">{errorText}</ErrorText>}
                </div>
                <button type="submit" className="button button-primary" aria-busy={isSubmitting}>
                    {isSubmitting && <Spinner />}
                    Open record
                </button>
            </form>
        </Message>
    );
}

function describePasswordError(submittedPassword, attemptsLeft) {
    if (submittedPassword === '') {
        return 'Enter the password.';
    }
    if (attemptsLeft === undefined) {
        return null;
    }
    const hints = PASSWORD_HINTS.filter(({ pattern }) => submittedPassword?.match(pattern));
    return [describeWrongPassword(attemptsLeft), ...hints.map(({ text }) => text)].join(' ');
}
