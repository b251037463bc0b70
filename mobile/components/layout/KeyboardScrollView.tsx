import { useContext, type ComponentProps, type ReactElement } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { FooterHeightContext } from './Screen';
import { spacing } from '../../styles/tokens';

/** Keeps the focused field above the keyboard and the screen's footer, and lets its content scroll clear of both. */
export function KeyboardScrollView(props: ComponentProps<typeof KeyboardAwareScrollView>): ReactElement {
  const footerHeight = useContext(FooterHeightContext);
  return <KeyboardAwareScrollView bottomOffset={footerHeight + spacing.xxxl} {...props} />;
}
