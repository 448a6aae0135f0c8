import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { ACCENT_GRADIENT } from '@/constants/theme';
import { BarText, Text } from './Text';

const SOCKET = {
  width: 40,
  height: 36,
  borderRadius: 8,
  alignItems: 'center',
  justifyContent: 'center',
} as const;

interface SocketProps {
  number: number;
  title: string;
  note: string;
  isUsed: boolean;
}

/** The head of a cable: the port's numbered socket. */
export function Socket({ number, title, note, isUsed }: SocketProps): ReactElement {
  const digits = (
    <BarText>
      <Text aria-hidden variant="heading" color={isUsed ? 'onFill' : 'quiet'}>
        {number}
      </Text>
    </BarText>
  );
  return (
    <View className="flex-row gap-3">
      <View className="w-10 items-center">
        {isUsed ? (
          <LinearGradient {...ACCENT_GRADIENT} style={SOCKET}>
            {digits}
          </LinearGradient>
        ) : (
          <View style={SOCKET} className="border-2 border-rule">
            {digits}
          </View>
        )}
        {isUsed && <View className="w-1 flex-1 bg-action" />}
      </View>
      <View className="flex-1 flex-row flex-wrap content-center items-center justify-between gap-x-2">
        <Text variant="label" color={isUsed ? 'ink' : 'quiet'}>
          {title}
        </Text>
        <Text variant="caption" color="quiet">
          {note}
        </Text>
      </View>
    </View>
  );
}

const BULB_STYLES = {
  lit: ['border-action bg-card', 'accent'],
  moved: ['border-action bg-action', 'onFill'],
  dark: ['border-warn bg-warnSoft', 'warn'],
} as const;

interface LinkProps {
  position: number;
  isLast: boolean;
  look?: keyof typeof BULB_STYLES;
}

/** One model on a cable: a numbered bulb on the wire, and whatever describes it. */
export function CableLink({
  position,
  isLast,
  look = 'lit',
  children,
}: PropsWithChildren<LinkProps>): ReactElement {
  const [bulb, color] = BULB_STYLES[look];
  return (
    <View className="min-h-12 flex-row gap-3">
      <View className="w-10 items-center">
        <View className="w-1 flex-1 bg-action" />
        <View className={`h-7 min-w-7 items-center justify-center rounded-full border-2 ${bulb}`}>
          <BarText>
            <Text variant="tag" color={color}>
              {position}
            </Text>
          </BarText>
        </View>
        <View className={`w-1 flex-1 ${isLast ? 'bg-transparent' : 'bg-action'}`} />
      </View>
      <View className="flex-1 flex-row items-center">{children}</View>
    </View>
  );
}
