import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

/**
 * Scrolls the FlatList in `listRef` to its end once `itemCount` has grown and the screen is focused. The list's
 * height grows as rows are measured, so the scroll repeats until the last row has been reached or `endScroll` is
 * called. The list must receive `listProps`.
 */
export function useScrollToNewItem(listRef, itemCount) {
    const isFocused = useIsFocused();
    const shownItemCount = useRef(itemCount);
    const isScrollPending = useRef(false);

    useEffect(() => {
        if (!isFocused) {
            return;
        }
        if (itemCount > shownItemCount.current) {
            isScrollPending.current = true;
            listRef.current.scrollToEnd();
        }
        shownItemCount.current = itemCount;
    }, [isFocused, itemCount, listRef]);

    function continueScroll(_width, height) {
        if (isScrollPending.current) {
            listRef.current.scrollToOffset({ offset: height });
        }
    }

    function endScroll() {
        isScrollPending.current = false;
    }

    const listProps = {
        onContentSizeChange: continueScroll,
        onEndReached: endScroll,
        onEndReachedThreshold: 0.01,
        onTouchStart: endScroll,
    };
    return { listProps, endScroll };
}
