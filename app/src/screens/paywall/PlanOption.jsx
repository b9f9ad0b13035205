import { View } from 'react-native';

import { Text } from '../../ui/Text.jsx';
import { createThemedStyles, SHAPE } from '../../ui/theme.js';
import { Touchable } from '../../ui/Touchable.jsx';

const PLAN_NAMES = { year: 'Yearly', month: 'Monthly' };

export function PlanOption({ plan, isSelected, isDisabled, onSelect }) {
    const styles = useStyles();
    const name = PLAN_NAMES[plan.period];
    const price = `${plan.price} a ${plan.period}`;
    return (
        <Touchable
            role="radio"
            aria-label={`${name}, ${price}`}
            aria-checked={isSelected}
            disabled={isDisabled}
            style={[styles.option, isSelected && styles.selectedOption]}
            onPress={onSelect}
        >
            <View style={styles.heading}>
                <Text variant="bodyStrong">{name}</Text>
                <View style={[styles.radio, isSelected && styles.selectedRadio]} />
            </View>
            <Text variant="caption" color={isSelected ? 'text' : 'secondaryText'}>
                {price}
            </Text>
        </Touchable>
    );
}

const useStyles = createThemedStyles((colors) => ({
    option: {
        flexGrow: 1,
        flexShrink: 1,
        minWidth: '48%',
        gap: 2,
        paddingHorizontal: 14,
        paddingVertical: 10,
        borderWidth: 1,
        borderColor: colors.line,
        borderRadius: SHAPE.cardRadius,
        backgroundColor: colors.card,
    },
    selectedOption: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
    radio: { width: 18, height: 18, borderWidth: 2, borderRadius: 9, borderColor: colors.outline },
    selectedRadio: { borderWidth: 6, borderColor: colors.brand },
    heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
}));
