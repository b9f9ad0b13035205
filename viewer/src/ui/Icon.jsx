/** A decorative Font Awesome icon, sized and coloured like the surrounding text. */
export function Icon({ icon }) {
    const [width, height, , , path] = icon.icon;
    return (
        <svg className="icon" viewBox={`0 0 ${width} ${height}`} aria-hidden="true">
            <path d={path} />
        </svg>
    );
}
