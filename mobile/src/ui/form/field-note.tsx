import { Text } from '../text';

/** A field's error, or else its hint. */
export function FieldNote({ error, hint }: { error?: string; hint?: string }) {
  if (error) {
    return (
      <Text role="alert" aria-live="polite" variant="detail" tone="danger">
        {error}
      </Text>
    );
  }
  return hint ? (
    <Text variant="detail" tone="secondary">
      {hint}
    </Text>
  ) : null;
}
