export function buildUserReply({ id, displayName, email, tier, proExpiresAt, createdAt }) {
    return { id, displayName, email, tier, proExpiresAt, createdAt };
}
