import { type ComponentRef, type ReactElement, type RefObject, useLayoutEffect } from 'react';
import { type LayoutChangeEvent, View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  ref: RefObject<ComponentRef<typeof View>>;
}

/** The list needs only a row's size. react-native-web's onLayout also measures every ancestor. */
export function ListCell({ ref, onLayout, style, children }: Props): ReactElement {
  useLayoutEffect(() => {
    const element = ref.current as unknown as HTMLElement;
    const observer = new ResizeObserver(() => {
      const layout = { width: element.offsetWidth, height: element.offsetHeight };
      onLayout?.({ nativeEvent: { layout } } as LayoutChangeEvent);
    });
    observer.observe(element);
    return () => observer.disconnect();
  }, [ref, onLayout]);
  return (
    <View ref={ref} style={style}>
      {children}
    </View>
  );
}
