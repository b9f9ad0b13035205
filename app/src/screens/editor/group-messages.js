/**
 * Returns one sentence per distinct message among `entries` (`{ index, message }`), prefixed with the numbers of the
 * entries that share it. Example: `Files 2, 3: Video needs Pro.`
 */
export function groupMessages(noun, entries) {
    const messages = [...new Set(entries.map((entry) => entry.message))];
    return messages.map((message) => {
        const numbers = entries.filter((entry) => entry.message === message).map((entry) => entry.index + 1);
        return `${noun}${numbers.length === 1 ? '' : 's'} ${numbers.join(', ')}: ${message}`;
    });
}
