import axios from 'axios';
import { createRoot } from 'react-dom/client';

const ACCOUNTS = [
    { name: 'Alex Tenant', email: 'tenant@example.com' },
    { name: 'Sam Courier', email: 'courier@example.com' },
];

/** A local account picker. The dev server signs its ID tokens with a local key. */
export function createLocalGoogle({ apiUrl }) {
    return {
        async requestIdToken() {
            const account = await pickAccount();
            if (!account) {
                return null;
            }
            const response = await axios.post(`${apiUrl}/dev/google/id-tokens`, account);
            return response.data.idToken;
        },
    };
}

/** Resolves with `{ email, name? }`, or with null if the picker is dismissed. */
async function pickAccount() {
    const container = document.body.appendChild(document.createElement('div'));
    const root = createRoot(container);
    const account = await new Promise((resolve) => root.render(<AccountPicker onPick={resolve} />));
    root.unmount();
    container.remove();
    return account;
}

function AccountPicker({ onPick }) {
    return (
        <dialog
            className="dev-panel dev-picker"
            aria-label="Choose an account"
            ref={(dialog) => dialog?.showModal()}
            onClose={() => onPick(null)}
        >
            <h2>Choose an account</h2>
            <p>This stands in for Google, and only the dev server accepts it.</p>
            {ACCOUNTS.map((account) => (
                <button key={account.email} className="dev-account" onClick={() => onPick(account)}>
                    {account.name} <small>{account.email}</small>
                </button>
            ))}
            <form action={(form) => onPick({ email: form.get('email') })}>
                <label>
                    E-mail of another account
                    <input name="email" type="email" required />
                </label>
                <footer>
                    <button type="button" onClick={() => onPick(null)}>
                        Cancel
                    </button>
                    <button type="submit">Continue</button>
                </footer>
            </form>
        </dialog>
    );
}
