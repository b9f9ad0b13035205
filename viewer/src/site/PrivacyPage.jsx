import { LIMITS } from '@waxmark/core';

import { SitePage } from './SitePage.jsx';

const RECIPIENT_DATA = [
    {
        name: 'View receipts',
        content:
            'The time, your country, the kind of browser, and whether the password was right if the link has one. No name and no IP address. The record’s owner can read them while they have Pro.',
        retention: 'Kept until the record is deleted.',
    },
    {
        name: 'Attempt counts',
        content:
            'Counts of opens and wrong passwords, filed under a scrambled form of your IP address. The address itself is not stored.',
        retention: 'Kept for about 15 minutes after the last one.',
    },
    {
        name: 'Server log',
        content:
            'For each request: its kind, time, duration and outcome. A failure can also name the ID of an account or a record. No IP address, link, password, title, note or e-mail address.',
        retention: 'Kept for as long as this server’s operator keeps logs.',
    },
];

const OWNER_DATA = [
    {
        name: 'Account',
        content:
            'Your e-mail address, your name if you or Google give one, your plan and its proof of purchase, a one-way hash of your password, and your Google account’s ID if you sign in with Google.',
        retention:
            'Kept until you delete your account. A sign-in ends after 90 days without use, and a mailed code after 15 minutes.',
    },
    {
        name: 'Records',
        content:
            'Titles, notes, photos and recordings, with their times, fingerprints and previews, and a one-way hash of a link’s password. Drafts are stored on the server too.',
        retention: `Kept until you delete them. A link expires after ${LIMITS.free.linkDays} days on Free, or ${LIMITS.pro.linkDays} on Pro. A permanent one expires ${LIMITS.pro.linkDays} days after Pro ends. Expiry deletes nothing.`,
    },
    {
        name: 'Capture times',
        content: 'The times that the server gives out while your camera or recorder is open.',
        retention: 'Kept for about a day. The time of an item that you capture stays with its record.',
    },
    {
        name: 'On your phone',
        content:
            'Your sign-in, your drafts and their files, the titles and links of your latest records, and the last ZIP or PDF that you shared.',
        retention:
            'Signing out removes the sign-in and the ZIP or PDF. The rest stays, hidden from other accounts, for when you sign in again.',
    },
    {
        name: 'Attempt counts',
        content:
            'Counts of sign-in attempts, mailed codes, purchases and checks, filed under a scrambled form of your e-mail address, IP address or account ID.',
        retention: 'Kept for up to a day.',
    },
    {
        name: 'Crash reports',
        content:
            'The kind of error and where in the app it happened, or the kind of call to the server that failed and why, with your phone’s model and system version and an ID for the installation. Nothing from your records or account.',
        retention: 'Sent to Google’s Firebase Crashlytics, and kept under its terms.',
    },
];

export function PrivacyPage() {
    return (
        <SitePage>
            <div className="prose">
                <h1>Privacy</h1>
                <p>
                    This is what Waxmark stores, who can see it, and for how long. These pages set no cookies, show no
                    adverts, and load nothing from any other site.
                </p>

                <h2>If you open a link</h2>
                <DataList entries={RECIPIENT_DATA} />
                <p className="caption">
                    Your country is looked up on this server, so your address goes to nobody else.{' '}
                    <a href="https://db-ip.com">IP Geolocation by DB-IP</a>, under CC BY 4.0.
                </p>

                <h2>If you use the app</h2>
                <DataList entries={OWNER_DATA} />
                <p>
                    The app never asks for your location. It removes the location from an attached photo or video before
                    the file leaves your phone, and it sends no file names. We e-mail you only about your account and
                    about links that are close to expiring, which we name by their titles.
                </p>

                <h2>Who can see a record</h2>
                <p>
                    Anyone who has its link, and its password if it has one. They are not shown your name or e-mail
                    address, and can tell only whether you published on Free or Pro. They can save a copy, and deleting
                    the record doesn’t take that copy back. Records are not end-to-end encrypted: the people who run
                    this server can read them, and can take a link down.
                </p>

                <h2>Deleting</h2>
                <p>
                    When you delete a record, its link stops working at once. Its files, text and view receipts are
                    removed within 24 hours. Deleting your account, in the app’s Settings, does that for all your
                    records, and removes its data from that phone. Another phone where you signed in keeps its copy
                    until you uninstall the app. If this server’s operator keeps backups, copies stay in them until they
                    are replaced.
                </p>
            </div>
        </SitePage>
    );
}

function DataList({ entries }) {
    return (
        <dl className="card">
            {entries.map(({ name, content, retention }) => (
                <div key={name}>
                    <dt>{name}</dt>
                    <dd>{content}</dd>
                    <dd className="secondary-text">{retention}</dd>
                </div>
            ))}
        </dl>
    );
}
