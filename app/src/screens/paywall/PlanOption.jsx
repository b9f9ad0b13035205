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
            <View style={[styles.radio, isSelected && styles.selectedRadio]} />
            <View style={styles.labels}>
                <Text variant="bodyStrong">{name}</Text>
                <Text color={isSelected ? 'text' : 'secondaryText'} style={styles.price}>
                    {price}
                </Text>
            </View>
        </Touchable>
    );
}

const useStyles = createThemedStyles((colors) => ({
    option: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        padding: 16,
        borderWidth: 1,
        borderColor: colors.line,
        borderRadius: SHAPE.cardRadius,
        backgroundColor: colors.card,
    },
    selectedOption: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
    radio: { width: 22, height: 22, borderWidth: 2, borderRadius: 11, borderColor: colors.outline },
    selectedRadio: { borderWidth: 7, borderColor: colors.brand },
    labels: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
    price: { flexShrink: 1 },
}));
