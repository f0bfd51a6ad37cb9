import { Box } from './Box';
import { Button } from './Button';
import { Text } from './Text';

interface BannerProps {
    message: string;
    action?: { label: string; onPress: () => void };
}

/** A notice that stays on screen while its condition holds. */
export function Banner({ message, action }: BannerProps) {
    return (
        <Box
            flexDirection="row"
            flexWrap="wrap"
            alignItems="center"
            gap="sm"
            padding="m"
            borderRadius="card"
            backgroundColor="textHighlight"
        >
            <Text variant="caption" color="contentPrimary" flexGrow={1} flexShrink={1}>
                {message}
            </Text>
            {action && <Button shape="pill" {...action} />}
        </Box>
    );
}
