import type { ReactElement } from 'react';
import { Image, Text as NativeText, View } from 'react-native';
import mark from '../../../assets/mark.png';
import { APP_NAME } from '@/constants/messages';
import { BULBS } from '@/constants/theme';
import { Text } from '../Text';

const LIT_WORD = 'Companion';

export const Wordmark = (): ReactElement => (
  <View className="items-center">
    <Image
      source={mark}
      aria-hidden
      alt=""
      style={{ width: 176, height: 176, marginTop: -24, marginBottom: -44 }}
    />
    <View role="heading" accessible aria-label={APP_NAME} className="items-center">
      <Text variant="title">{APP_NAME.replace(` ${LIT_WORD}`, '')}</Text>
      <NativeText allowFontScaling={false} className="font-title text-[40px] leading-[48px]">
        {[...LIT_WORD].map((letter, index) => (
          <NativeText key={index} style={{ color: BULBS[index % BULBS.length] }}>
            {letter}
          </NativeText>
        ))}
      </NativeText>
    </View>
    <Text color="quiet" className="text-center">
      Your xLights wiring, out in the yard.
    </Text>
  </View>
);
