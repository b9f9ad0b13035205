import { useState } from 'react';

import { useDraft, useDraftItem } from '../../state/index.js';
import { ItemViewer } from './ItemViewer.jsx';

/** Pages through a draft's items. They are read from the store, because a label can change while it is shown. */
export function DraftItemScreen({ route }) {
    const { draft } = useDraft(route.params.recordId);
    const [index, setIndex] = useState(route.params.index);
    const itemIds = draft?.itemIds ?? [];
    const item = useDraftItem(itemIds[index]);
    return (
        <ItemViewer
            title={`Item ${index + 1} of ${itemIds.length}`}
            item={item}
            index={index}
            itemCount={itemIds.length}
            onIndexChange={setIndex}
        />
    );
}
