/** The theme colour names of each tone that a Badge or a Notice can have. */
export const TONES = {
    neutral: { foreground: 'text', background: 'line' },
    info: { foreground: 'brand', background: 'brandTint' },
    warning: { foreground: 'warning', background: 'warningTint' },
    error: { foreground: 'error', background: 'errorTint' },
};
