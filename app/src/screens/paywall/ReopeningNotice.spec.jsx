import { fireEvent, render, screen } from '@testing-library/react-native';

import { ReopeningNotice } from './ReopeningNotice.jsx';

const RECORDS = Array.from({ length: 40 }, (_, index) => ({ title: `Parcel ${index + 1}` }));

describe('a long list of links that will open again', () => {
    it('starts with five titles and counts the rest', () => {
        render(<ReopeningNotice records={RECORDS} />);

        expect(screen.getByRole('alert')).toHaveTextContent(/these 40 expired links.*Parcel 5 And 35 more\./);
    });

    it('names the rest on request', () => {
        render(<ReopeningNotice records={RECORDS} />);

        fireEvent.press(screen.getByRole('button', { name: 'Show more' }));

        expect(screen.getByRole('alert')).toHaveTextContent(/Parcel 40 To keep a link closed/);
    });
});
