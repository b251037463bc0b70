import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PrinterIllustration } from './PrinterIllustration';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/cards/Banner';
import { Card } from '../../components/cards/Card';
import { FieldMessage } from '../../components/forms/FieldFrame';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { Column } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Section } from '../../components/layout/Section';
import { OptionList } from '../../components/lists/OptionList';
import { PrinterFailureNotice } from '../../components/printing/PrinterFailureNotice';
import { AppText } from '../../components/text/AppText';
import { usePreferences } from '../../context/PreferencesContext';
import { usePrinting } from '../../hooks/printing/usePrinting';
import type { BluetoothPrinter, PrinterFailure } from '../../services/device/printerService';

const PAPER_WIDTHS = ['58', '80'] as const;

function CurrentPrinterCard(): ReactElement {
  const { t } = useTranslation();
  const { printer, paperWidth } = usePreferences().preferences;
  return (
    <Card>
      <Column gap="sm" align="center">
        <PrinterIllustration />
        <AppText variant="figure" align="center">
          {printer?.name ?? t('printing.settings.introductionTitle')}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant" align="center">
          {printer
            ? t('printing.settings.selectedMessage', { paperWidth })
            : t('printing.settings.introductionMessage')}
        </AppText>
      </Column>
    </Card>
  );
}

function PrinterOptions({ foundPrinters }: { foundPrinters: readonly BluetoothPrinter[] }): ReactElement {
  const { t } = useTranslation();
  const {
    preferences: { printer },
    updatePreferences,
  } = usePreferences();
  const isListed = foundPrinters.some(({ id }) => id === printer?.id);
  const printers = printer && !isListed ? [printer, ...foundPrinters] : foundPrinters;
  return (
    <OptionList<string | null>
      options={[
        {
          value: null,
          label: t('printing.settings.system'),
          description: t('printing.settings.systemDescription'),
        },
        ...printers.map(({ id, name, transport }) => ({
          value: id,
          label: name,
          description: t(`printing.settings.transports.${transport}`),
        })),
      ]}
      value={printer?.id ?? null}
      onSelect={(selectedId) =>
        updatePreferences({ printer: printers.find(({ id }) => id === selectedId) ?? null })
      }
    />
  );
}

export function PrinterSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { preferences, updatePreferences } = usePreferences();
  const { findPrinters, printSource } = usePrinting();
  const [foundPrinters, setFoundPrinters] = useState<BluetoothPrinter[] | null>(null);
  const [failure, setFailure] = useState<PrinterFailure | null>(null);

  async function searchForPrinters(): Promise<void> {
    const result = await findPrinters();
    setFoundPrinters(result.ok ? result.value : null);
    setFailure(result.ok ? null : result.error);
  }

  async function printTestPage(): Promise<void> {
    const result = await printSource({ kind: 'testPage', id: '' });
    setFailure(result.ok ? null : result.error);
  }

  const footer = (
    <>
      <Button
        variant={preferences.printer ? 'tonal' : 'primary'}
        icon="bluetooth"
        label={t('printing.settings.search')}
        onPress={searchForPrinters}
      />
      <Button
        variant={preferences.printer ? 'primary' : 'tonal'}
        icon="printer-outline"
        label={t('printing.settings.testPrint')}
        failureMessage={t('printing.outputFailed')}
        onPress={printTestPage}
      />
    </>
  );
  return (
    <Screen title={t('printing.settings.title')} footer={footer}>
      <ScrollContent>
        {failure && <PrinterFailureNotice failure={failure} />}
        {foundPrinters?.length === 0 && (
          <Banner
            tone="neutral"
            icon="bluetooth-off"
            title={t('printing.settings.noneFound')}
            message={t('printing.failures.unreachable.message')}
          />
        )}
        {/* The result of a search needs the card's room on a small phone. */}
        {foundPrinters === null && failure === null && <CurrentPrinterCard />}
        <Section title={t('printing.settings.printWith')}>
          <PrinterOptions foundPrinters={foundPrinters ?? []} />
        </Section>
        <FieldMessage hint={t('printing.settings.searchHint')} />
        {preferences.printer && (
          <Section title={t('printing.settings.paperWidth')}>
            <SegmentedControl
              label={t('printing.settings.paperWidth')}
              options={PAPER_WIDTHS.map((width) => ({ value: width, label: `${width} mm` }))}
              value={preferences.paperWidth}
              onChange={(paperWidth) => updatePreferences({ paperWidth })}
            />
          </Section>
        )}
      </ScrollContent>
    </Screen>
  );
}
