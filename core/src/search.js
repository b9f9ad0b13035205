// Unicode has no decomposition for these letters.
const UNSTROKED_LETTERS = { Ø: 'O', Ł: 'L', Đ: 'D' };

/** Folds case, accents, typographic punctuation and invisible characters, which differ between keyboards. */
export function foldSearchText(text) {
    return text
        .normalize('NFKD')
        .replace(/[\p{Mn}\p{Cf}]/gu, '')
        .replace(/[‘’ʼ`]/g, "'")
        .replace(/[“”„]/g, '"')
        .replace(/\p{Pd}/gu, ' ')
        .toUpperCase()
        .replace(/[ØŁĐ]/g, (letter) => UNSTROKED_LETTERS[letter]);
}

/** Returns the folded words of `query`. A title matches if its folded text contains every one. */
export function splitSearchTerms(query) {
    return foldSearchText(query).split(/\s+/).filter(Boolean).map(trimPunctuation);
}

/** Keyboards add a full stop after two spaces, and a pasted address has commas. Lone punctuation is kept. */
function trimPunctuation(term) {
    return term.replace(/^"|[.,"]+$/g, '') || term;
}

export function matchesSearch(title, query) {
    const foldedTitle = foldSearchText(title);
    return splitSearchTerms(query).every((term) => foldedTitle.includes(term));
}
