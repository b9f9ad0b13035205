import { faCircleXmark } from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../ui/Icon.jsx';
import { IconButton } from '../../ui/IconButton.jsx';
import { TextField } from '../../ui/TextField.jsx';

/** Hidden until there are records. Once used it stays, so that an empty result cannot take the keyboard away. */
export function SearchField({ value, hasRecords, onChangeText }) {
    const [isUsed, setIsUsed] = useState(false);
    if (!hasRecords && !isUsed) {
        return null;
    }

    function handleChangeText(text) {
        setIsUsed(true);
        onChangeText(text);
    }

    return (
        <TextField
            label="Search titles"
            isLabelHidden
            placeholder="Search titles"
            role="searchbox"
            returnKeyType="search"
            autoCorrect={false}
            value={value}
            leading={<Icon icon={faMagnifyingGlass} size={16} color="secondaryText" style={styles.icon} />}
            trailing={
                value !== '' && (
                    <IconButton
                        icon={faCircleXmark}
                        label="Clear search"
                        size={16}
                        color="secondaryText"
                        onPress={() => onChangeText('')}
                    />
                )
            }
            onChangeText={handleChangeText}
        />
    );
}

const styles = StyleSheet.create({
    icon: { marginLeft: 12 },
});
