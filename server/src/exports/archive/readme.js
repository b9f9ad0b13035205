import { DISCLAIMER, formatUtcDateTime } from '@waxmark/core';

// The DER prefix of an Ed25519 public key (RFC 8410). Requiring it rules out a key of another algorithm that merely
// ends in the same 32 bytes.
const ED25519_SPKI_PREFIX = '302a300506032b6570032100';

/**
 * Returns the text of README.txt. Its indented lines, and only those, are POSIX shell commands. It contains no text
 * written by a user, which could pose as a command.
 */
export function buildReadme({ link, sealed }) {
    return String.raw`ORIGINALS AND PROOF OF A SEALED RECORD

Link:        ${link}
Fingerprint: ${sealed.sealHash}
Seal time:   ${formatUtcDateTime(sealed.sealedAt)}

${DISCLAIMER}


WHAT IS HERE

items/          The photos, videos, voice notes and notes, numbered in order
previews/       The smaller copy of each photo that the link shows
manifest.json   The title, and each item's label, time and SHA-256 hash
statement.json  The fingerprint, the seal time, the key and the previews' hashes
statement.sig   The Ed25519 signature of statement.json
public-key.pem  The key that signed it
SHA256SUMS      The hashes of the files above

Only the files in items/ and previews/ are evidence. In manifest.json, position 0
is item 001. An item whose origin is "live" was CAPTURED LIVE at the server time
in serverCapturedAt. One whose origin is "attached" makes no claim about its time.


CHECK IT WITH STANDARD TOOLS

Unpack the ZIP into an empty folder, and paste the indented lines into a terminal
there. They need sha256sum, curl and OpenSSL 3. Linux has them, as does Git Bash on
Windows; on macOS, install coreutils and openssl. The record is intact only if all
eight checks say OK.

Anyone can edit a README, so read the commands first, and make sure that LINK is
the link that you were sent.

    LINK='${link}'
    check() { if [ "$2" = "$3" ]; then echo "OK: $1"; else echo "FAILED: $1"; return 1; fi; }
    list_files() { find "$1" ! -type d ! -path '*/__MACOSX/*' ! -name '._*' ! -name .DS_Store ! -iname Thumbs.db ! -iname desktop.ini 2>/dev/null | sort; }
    hash_files() { list_files "$1" | while IFS= read -r file; do sha256sum < "$file" | cut -c 1-64; done; }
    read_field() { grep -o "\"$1\":\"[0-9a-f]*\"" "$2" | cut -d '"' -f 4; }

1. The key is one that the link's server publishes. Anyone can make a key, so this
   step shows whose clock gave the times. It is the only one that needs a network.

    KEY=$(openssl pkey -pubin -in public-key.pem -outform DER | od -An -v -tx1 | tr -d ' \n' | sed 's/^${ED25519_SPKI_PREFIX}//')
    check 'the key is published' 1 "$(curl -fsS "${'${LINK%/v/*}'}/.well-known/waxmark-keys.json" | grep -c "\"$KEY\"")"

2. That key signed the statement.

    check 'the statement names the key' "$KEY" "$(read_field publicKey statement.json)"
    check 'the signature is valid' 'Signature Verified Successfully' "$(openssl pkeyutl -verify -pubin -inkey public-key.pem -rawin -in statement.json -sigfile statement.sig | tr -d '\r')"

3. The files are the sealed ones, in the sealed order, with none added or removed.

    check 'the items match the manifest' "$(hash_files items)" "$(read_field contentHash manifest.json)"
    check 'the previews match the statement' "$(hash_files previews)" "$(read_field hash statement.json)"
    check 'this folder holds no other files' '' "$(list_files . | grep -Evx './((items|previews)/[0-9]{3}\.[a-z0-9]+|manifest\.json|statement\.(json|sig)|public-key\.pem|README\.txt|SHA256SUMS|[^/]*\.zip)')"

4. The manifest's hash is the fingerprint in the statement.

    check 'the manifest matches the fingerprint' "$(hash_files manifest.json)" "$(read_field sealHash statement.json)"

5. The link ends in the last 22 base-62 digits of the statement's hash.

    SLUG=$(hash_files statement.json | awk '{
      for (i = 1; i <= 64; i++) {
        carry = index("0123456789abcdef", substr($1, i, 1)) - 1
        for (j = 0; j < 22; j++) { carry += digit[j] * 16; digit[j] = carry % 62; carry = int(carry / 62) }
      }
      for (j = 21; j >= 0; j--) printf "%s", substr("0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz", digit[j] + 1, 1)
    }')
    check 'the statement matches the link' "$SLUG" "${'${LINK##*/}'}"

If a file was damaged by accident, this names it:

    sha256sum --quiet -c SHA256SUMS
`;
}
