import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Summary } from './presenters/presenter';
import { FigureLine } from '../../components/cards/FigureLine';
import { SummaryCard } from '../../components/cards/SummaryCard';
import { Divider } from '../../components/layout/Divider';
import { AppText } from '../../components/text/AppText';
import { spacing } from '../../styles/tokens';

export function ReportSummaryCard({ summary }: { summary: Summary }): ReactElement {
  const { sections = [], ...figure } = summary;
  return (
    <SummaryCard {...figure}>
      {sections
        .filter((section) => section.lines.length > 0)
        .map(({ title, lines }, index) => (
          <Fragment key={index}>
            <View style={styles.separator}>
              <Divider />
            </View>
            {title ? <AppText variant="label">{title}</AppText> : null}
            {lines.map((line) => (
              <FigureLine key={line.label} {...line} />
            ))}
          </Fragment>
        ))}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  separator: { paddingVertical: spacing.xs },
});
