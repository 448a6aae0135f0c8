import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';
import { capitalized, inNaturalOrder } from '@/utils/text';
import { Section } from '../Section';
import { Text } from '../Text';

const FOLD_AT = 80;
/** A custom model's grid can run to megabytes, which no text view survives. */
const MAX_UNFOLDED = 20_000;

/** `NodesPerString` gives `Nodes Per String`. */
const spaced = (key: string): string => capitalized(key.replace(/([a-z])([A-Z\d])/g, '$1 $2'));

/** `30.000000` gives `30`. */
const trimmed = (value: string): string =>
  /^-?\d+\.\d{6}$/.test(value) ? String(Number(value)) : value;

function LongProperty({ label, value }: { label: string; value: string }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const length = isOpen ? MAX_UNFOLDED : FOLD_AT;
  return (
    <Pressable
      role="button"
      aria-expanded={isOpen}
      onPress={() => setIsOpen(!isOpen)}
      className="min-h-12 active:opacity-70"
    >
      <Text color="quiet">{label}</Text>
      <Text>{value.length > length ? `${value.slice(0, length)}…` : value}</Text>
      <Text variant="tag" color="accent">
        {isOpen ? 'Show less' : `Show more (${value.length} characters)`}
      </Text>
    </Pressable>
  );
}

export function PropertiesSection({ extra }: { extra: Record<string, string> }): ReactElement {
  const keys = inNaturalOrder(Object.keys(extra));
  return (
    <Section
      title="Other properties"
      icon="list-outline"
      note={String(keys.length)}
      startsOpen={false}
    >
      {keys.map((key) => {
        const value = trimmed(extra[key] ?? '');
        return value.length > FOLD_AT ? (
          <LongProperty key={key} label={spaced(key)} value={value} />
        ) : (
          <View key={key} accessible className="flex-row flex-wrap justify-between gap-x-3">
            <Text color="quiet">{spaced(key)}</Text>
            <Text selectable>{value}</Text>
          </View>
        );
      })}
    </Section>
  );
}
