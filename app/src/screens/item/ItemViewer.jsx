import { faArrowLeft } from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import { faArrowRight } from '@fortawesome/free-solid-svg-icons/faArrowRight';
import { StyleSheet, View } from 'react-native';

import { Header } from '../../ui/Header.jsx';
import { IconButton } from '../../ui/IconButton.jsx';
import { ItemContent } from '../../ui/items/ItemContent.jsx';
import { Screen } from '../../ui/Screen.jsx';
import { ItemDetails } from './ItemDetails.jsx';

/** Shows `item` at full size. It is at `index` among the `itemCount` items that can be paged through. */
export function ItemViewer({ title, item, index, itemCount, onIndexChange }) {
    const pager = itemCount > 1 && (
        <View style={styles.pager}>
            <IconButton
                icon={faArrowLeft}
                label="Previous item"
                size={18}
                isDisabled={index === 0}
                onPress={() => onIndexChange(index - 1)}
            />
            <IconButton
                icon={faArrowRight}
                label="Next item"
                size={18}
                isDisabled={index >= itemCount - 1}
                onPress={() => onIndexChange(index + 1)}
            />
        </View>
    );
    return (
        <Screen
            header={<Header title={title} isModal trailing={pager} />}
            footer={item && <ItemDetails item={item} />}
            hasFooterPanel
            isScrollable={false}
        >
            {item && <ItemContent key={index} item={item} />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    pager: { flexDirection: 'row', marginRight: -12 },
});
