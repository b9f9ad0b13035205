import { Icon } from './Icon.jsx';

/** A page's whole content when there is no record to show. `children` are its form or buttons. */
export function Message({ icon, title, text, children }) {
    return (
        <div className="message">
            <span className="icon-disc">
                <Icon icon={icon} />
            </span>
            <div key={title} role="alert">
                <h1>{title}</h1>
                <p className="secondary-text">{text}</p>
            </div>
            {children}
        </div>
    );
}
