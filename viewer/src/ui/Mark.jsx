import { buildMarkSvg } from '@waxmark/core';

const MARK_SVG = buildMarkSvg({ discColor: 'var(--brand)', letterColor: 'var(--on-brand)' });

export function Mark() {
    return <span className="mark" aria-hidden="true" dangerouslySetInnerHTML={{ __html: MARK_SVG }} />;
}
