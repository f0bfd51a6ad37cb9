import { Text } from './Text';

export function SectionLabel({ children }: { children: string }) {
    return (
        <Text role="heading" variant="label" marginTop="l" marginBottom="sm" numberOfLines={2}>
            {children}
        </Text>
    );
}
