const SHARED_COLORS = {
    sealed: '#0F6B45',
    tampered: '#B3261E',
    checking: '#363A4A',
    onBanner: '#FFFFFF',
};

export const COLORS = {
    light: {
        ...SHARED_COLORS,
        page: '#F7F5F0',
        card: '#FFFFFF',
        line: '#E3E0D7',
        text: '#171A23',
        secondaryText: '#5C6070',
        brand: '#2A3690',
        onBrand: '#FFFFFF',
        brandTint: '#EAECF8',
        error: '#B3261E',
        errorTint: '#FCEDEB',
        warning: '#7A4B00',
        warningTint: '#FCF0D8',
    },
    dark: {
        ...SHARED_COLORS,
        page: '#111319',
        card: '#1B1E27',
        line: '#2E3240',
        text: '#EEEDE8',
        secondaryText: '#A5A9B8',
        brand: '#A9B2FF',
        onBrand: '#111319',
        brandTint: '#252A4A',
        error: '#FFB4AB',
        errorTint: '#3B1A18',
        warning: '#F2C572',
        warningTint: '#3A2D10',
    },
};

export const SHAPE = { screenPadding: 20, cardRadius: 16, buttonRadius: 14, touchTarget: 44 };
