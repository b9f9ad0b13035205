import { setDevValue, useDevValue } from './dev-state.js';

const BILLING_OUTCOMES = { succeed: 'Succeed', cancel: 'Cancel', fail: 'Fail', unavailable: 'No store' };

/** The switches of the stand-ins. A popover is drawn in the top layer, so the phone frame does not clip it. */
export function DevControls({ apiUrl }) {
    const billingOutcome = useDevValue('billingOutcome') ?? 'succeed';
    return (
        <aside className="dev-panel dev-controls" popover="manual" ref={(panel) => panel?.showPopover()}>
            <h2>Dev controls</h2>
            <p>The phone’s screens, with stand-ins for the phone. Reload the page to restart the app.</p>
            <DevSwitch name="isOffline" label="Airplane mode" />
            <DevSwitch name="isStorageFull" label="Full storage" />
            <label>
                Billing
                <select value={billingOutcome} onChange={(event) => setDevValue('billingOutcome', event.target.value)}>
                    {Object.entries(BILLING_OUTCOMES).map(([outcome, label]) => (
                        <option key={outcome} value={outcome} label={label} />
                    ))}
                </select>
            </label>
            <a href={`${apiUrl}/dev/inbox`} target="_blank" rel="noreferrer">
                Local inbox
            </a>
        </aside>
    );
}

function DevSwitch({ name, label }) {
    const isChecked = useDevValue(name) ?? false;
    return (
        <label>
            {label}
            <input type="checkbox" checked={isChecked} onChange={(event) => setDevValue(name, event.target.checked)} />
        </label>
    );
}
