import { useState } from 'react';

import { ItemViewer } from './ItemViewer.jsx';

/** Pages through the checked `items` of a published record, starting at `index`. */
export function ItemScreen({ route }) {
    const { items } = route.params;
    const [index, setIndex] = useState(route.params.index);
    return <ItemViewer item={items[index]} index={index} itemCount={items.length} onIndexChange={setIndex} />;
}
