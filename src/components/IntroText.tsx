import { Column } from './Layout';
import { Text } from './Text';

interface IntroTextProps {
  title?: string;
  titleVariant: 'title' | 'heading';
  message: string;
}

/** A centered title above its explanation. */
export function IntroText({ title, titleVariant, message }: IntroTextProps) {
  return (
    <Column gap="xs">
      {title !== undefined && (
        <Text role="heading" variant={titleVariant} align="center">
          {title}
        </Text>
      )}
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </Column>
  );
}
