import { ListCard } from './ListCard.jsx';
import { ListRow } from './ListRow.jsx';
import { Sheet } from './Sheet.jsx';

/** Calls `onResult` with the `id` of the chosen action, or with null when closed. */
export function ActionSheet({ title, actions, onResult }) {
    return (
        <Sheet title={title} onClose={() => onResult(null)}>
            <ListCard>
                {actions.map(({ id, ...rowProps }) => (
                    <ListRow key={id} {...rowProps} onPress={() => onResult(id)} />
                ))}
            </ListCard>
        </Sheet>
    );
}
