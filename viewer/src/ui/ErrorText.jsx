export function ErrorText({ id, children }) {
    return (
        <p id={id} className="error-text" role="alert">
            {children}
        </p>
    );
}
