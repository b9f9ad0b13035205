/** Folds case, accents, typographic punctuation and invisible characters, which differ between keyboards. */
export function foldSearchText(text) {
    return text
        .normalize('NFKD')
        .replace(/[\p{Mn}\p{Cf}]/gu, '')
        .replace(/[‘’ʼ`]/g, "'")
        .replace(/[“”„]/g, '"')
        .replace(/\p{Pd}/gu, ' ')
        .toUpperCase();
}

/** Returns the folded words of `query`. A title matches if its folded text contains every one. */
export function splitSearchTerms(query) {
    return foldSearchText(query).split(/\s+/).filter(Boolean);
}

export function matchesSearch(title, query) {
    const foldedTitle = foldSearchText(title);
    return splitSearchTerms(query).every((term) => foldedTitle.includes(term));
}
