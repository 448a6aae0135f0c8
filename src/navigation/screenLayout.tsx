import type { ReactElement } from 'react';
import { Recoverable } from '@/components/Recoverable';

interface LayoutProps {
  children: ReactElement;
  navigation: { canGoBack(): boolean; goBack(): void };
}

/** A screen that fails to draw takes no other with it. */
export const screenLayout = ({ children, navigation }: LayoutProps): ReactElement => (
  <Recoverable onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
    {children}
  </Recoverable>
);
