import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  icon: IconName;
  note?: string;
  isOpen: boolean;
  onToggle: () => void;
}

export const SectionHeader = ({
  title,
  icon,
  note,
  isOpen,
  onToggle,
}: HeaderProps): ReactElement => (
  <Pressable
    role="button"
    aria-expanded={isOpen}
    onPress={onToggle}
    className="min-h-12 flex-row items-center gap-2 px-3 active:opacity-70"
  >
    <Icon name={icon} color="accent" />
    <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
      <Text variant="heading">{title}</Text>
      {note !== undefined && (
        <Text variant="caption" color="quiet">
          {note}
        </Text>
      )}
    </View>
    <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="quiet" size={18} />
  </Pressable>
);

type Props = Pick<HeaderProps, 'title' | 'icon' | 'note'> & { startsOpen?: boolean };

/** A card that folds. */
export function Section({
  startsOpen = true,
  children,
  ...header
}: PropsWithChildren<Props>): ReactElement {
  const [isOpen, setIsOpen] = useState(startsOpen);
  return (
    <View className="rounded-card border-2 border-outline bg-card shadow-sm">
      <SectionHeader {...header} isOpen={isOpen} onToggle={() => setIsOpen(!isOpen)} />
      {isOpen && <View className="gap-2 px-3 pb-3">{children}</View>}
    </View>
  );
}
