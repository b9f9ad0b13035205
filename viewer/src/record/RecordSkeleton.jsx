export function RecordSkeleton({ children }) {
    return (
        <div className="record">
            <div className="record-contents">
                <h1 className="visually-hidden">Checking this record</h1>
                {children}
                <div className="skeleton skeleton-title" />
                <div className="skeleton skeleton-line" />
                <div className="skeleton skeleton-large-card" />
                <div className="skeleton skeleton-card" />
            </div>
            <div className="skeleton skeleton-panel" />
        </div>
    );
}
