import { useEffect, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/buttons/Button';
import { Avatar } from '../../components/cards/Avatar';
import { Column, Row } from '../../components/layout/Row';
import { ScreenFrame } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { AppText } from '../../components/text/AppText';
import { FittedText } from '../../components/text/FittedText';
import { useServices } from '../../context/ServicesContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useFormatters } from '../../hooks/core/useFormatters';
import { spacing } from '../../styles/tokens';

/** A document made during a visit leads on to the route, which is the screen below the visit. */
function ExitButtons(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const screenCountAboveVisit = navigation
    .getState()
    .routes.map((route) => route.name)
    .reverse()
    .indexOf('Visit');
  if (screenCountAboveVisit === -1) {
    return <Button label={t('common.done')} onPress={() => navigation.goBack()} />;
  }
  return (
    <>
      <Button
        icon="arrow-right"
        label={t('orders.result.nextStop')}
        onPress={() => navigation.pop(screenCountAboveVisit + 1)}
      />
      <Button
        variant="text"
        label={t('orders.result.backToVisit')}
        onPress={() => navigation.pop(screenCountAboveVisit)}
      />
    </>
  );
}

interface ResultLayoutProps extends PropsWithChildren {
  title: string;
  amountCents: number;
  badges: ReactNode;
}

/** The confirmation after saving a document. */
export function ResultLayout({ title, amountCents, badges, children }: ResultLayoutProps): ReactElement {
  const { haptics } = useServices();
  const { formatMoney } = useFormatters();
  useEffect(() => haptics.playFeedback('success'), [haptics]);
  return (
    <ScreenFrame footer={<ExitButtons />}>
      <View style={{ height: useSafeAreaInsets().top }} />
      <ScrollContent>
        <Column gap="sm" align="center" style={styles.header}>
          <Avatar icon="check" tone="success" size={64} />
          <AppText variant="title" align="center" role="heading">
            {title}
          </AppText>
          <FittedText align="center">{formatMoney(amountCents)}</FittedText>
          <Row justify="center" isWrapping>
            {badges}
          </Row>
        </Column>
        {children}
      </ScrollContent>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xl, paddingBottom: spacing.sm },
});
