import { useState } from 'react';

import { ItemViewer } from './ItemViewer.jsx';

/** Pages through the intact `items` of a published record from `index`. Each keeps its sealed number. */
export function ItemScreen({ route }) {
    const { items, sealedItemCount } = route.params;
    const [index, setIndex] = useState(route.params.index);
    return (
        <ItemViewer
            title={`Item ${items[index].position + 1} of ${sealedItemCount}`}
            item={items[index]}
            index={index}
            itemCount={items.length}
            onIndexChange={setIndex}
        />
    );
}
