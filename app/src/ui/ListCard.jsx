import { Children, Fragment } from 'react';

import { Card, Divider } from './Card.jsx';

/** A Card with a divider between each pair of children. */
export function ListCard({ children }) {
    return (
        <Card isPadded={false}>
            {Children.toArray(children).map((row, index) => (
                <Fragment key={row.key}>
                    {index > 0 && <Divider />}
                    {row}
                </Fragment>
            ))}
        </Card>
    );
}
