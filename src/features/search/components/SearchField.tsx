import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { Box } from '@/components/Box';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { useAppTheme } from '@/theme/theme';

import { searchFieldLayout } from './searchFieldLayout';

interface SearchFieldProps {
    text: string;
    onChangeText: (text: string) => void;
    onSubmit: () => void;
}

export function SearchField({ text, onChangeText, onSubmit }: SearchFieldProps) {
    const { t } = useTranslation();
    const { colors, textVariants, isDark } = useAppTheme();
    return (
        <Box flex={1} {...searchFieldLayout}>
            <Icon icon={Search} color="contentMuted" />
            <TextInput
                role="searchbox"
                aria-label={t('search.title')}
                value={text}
                onChangeText={onChangeText}
                onSubmitEditing={onSubmit}
                placeholder={t('search.title')}
                placeholderTextColor={colors.contentMuted}
                selectionColor={colors.accent}
                keyboardAppearance={isDark ? 'dark' : 'light'}
                autoFocus
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
                style={{
                    flex: 1,
                    minWidth: 0,
                    alignSelf: 'stretch',
                    color: colors.contentPrimary,
                    fontSize: textVariants.defaults.fontSize,
                }}
            />
            {text !== '' && (
                <IconButton
                    icon={CircleX}
                    variant="plain"
                    label={t('search.clear')}
                    onPress={() => onChangeText('')}
                />
            )}
        </Box>
    );
}
