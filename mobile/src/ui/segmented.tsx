import { Pressable } from './pressable';
import { SideScroller } from './side-scroller';
import { XStack } from './stack';
import { Text } from './text';

interface SegmentedProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedProps<Value>) {
  return (
    <SideScroller>
      <XStack
        flexGrow={1}
        role="tablist"
        aria-label={label}
        marginHorizontal="$md"
        marginVertical="$xs"
        padding={2}
        borderRadius="$md"
        backgroundColor="$fill"
      >
        {options.map((option) => {
          const selected = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="tab"
              selected={selected}
              onPress={() => onChange(option.value)}
              reach={4}
              flexGrow={1}
              minHeight={36}
              paddingHorizontal="$sm"
              justifyContent="center"
              borderRadius="$sm"
              backgroundColor={selected ? '$raised' : 'transparent'}
            >
              <Text
                variant="detail"
                weight="medium"
                tone={selected ? 'neutral' : 'secondary'}
                textAlign="center"
              >
                {option.label}
              </Text>
            </Pressable>
          );
        })}
      </XStack>
    </SideScroller>
  );
}
