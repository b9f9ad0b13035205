import { faCheck, faMinus, faXmark } from '@fortawesome/free-solid-svg-icons';
import { SEAL_DOES_NOT_PROVE, SEAL_PROVES } from '@waxmark/core';
import { useState } from 'preact/hooks';

import { Icon } from './Icon.jsx';
import { IconButton } from './IconButton.jsx';
import { Modal } from './Modal.jsx';

export const PROOF_LIMITS_TITLE = 'What this does and doesn’t prove';

export function ProofLimits() {
    return (
        <div className="proof-limits">
            <StatementList title="An intact seal shows" icon={faCheck} statements={SEAL_PROVES} />
            <StatementList title="It doesn’t show" icon={faMinus} statements={SEAL_DOES_NOT_PROVE} />
        </div>
    );
}

export function ProofLimitsButton() {
    const [isOpen, setIsOpen] = useState(false);
    const closeDialog = () => setIsOpen(false);
    return (
        <div className="screen-only">
            <button type="button" className="text-button" aria-haspopup="dialog" onClick={() => setIsOpen(true)}>
                {PROOF_LIMITS_TITLE}
            </button>
            {isOpen && (
                <Modal label={PROOF_LIMITS_TITLE} className="sheet" onClose={closeDialog}>
                    <div className="sheet-heading">
                        <h2>{PROOF_LIMITS_TITLE}</h2>
                        <IconButton icon={faXmark} label="Close" onClick={closeDialog} />
                    </div>
                    <ProofLimits />
                </Modal>
            )}
        </div>
    );
}

function StatementList({ title, icon, statements }) {
    return (
        <div>
            <h3 className="eyebrow">{title}</h3>
            <ul className="icon-list">
                {statements.map((statement) => (
                    <li key={statement}>
                        <Icon icon={icon} />
                        {statement}
                    </li>
                ))}
            </ul>
        </div>
    );
}
