import { MAX_LINES_PER_DOCUMENT } from '@carreta/domain/models/primitives';
import { useRef, useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { LinkButton } from '../../../components/buttons/LinkButton';
import { DiscardGuard } from '../../../components/dialogs/DiscardGuard';
import { SearchField } from '../../../components/forms/SearchField';
import { Row } from '../../../components/layout/Row';
import { Screen } from '../../../components/layout/Screen';
import type { HeaderProps } from '../../../components/layout/ScreenHeader';
import { NoResults } from '../../../components/lists/EmptyState';
import { PagedList } from '../../../components/lists/VirtualList';
import { AppText } from '../../../components/text/AppText';
import { useFeedback } from '../../../context/FeedbackContext';
import { useProductList } from '../../../hooks/products/useProductList';
import type { ProductFilter } from '../../../services/queries/productListQueries';
import type { StockedProduct } from '../../../services/queries/stockQueries';
import { ProductScanButton } from '../../products/ProductScanButton';

const NO_FILTER = { query: '', showsLinesOnly: false };

interface StockEditorProps extends PropsWithChildren, Pick<HeaderProps, 'title' | 'subtitle'> {
  /** The products that are listed while they have no line. */
  productFilter: ProductFilter;
  lines: readonly { productId: string }[];
  /** Header buttons beside the scanner's. */
  actions?: ReactNode;
  /** Scrolls with the list, above the search field. */
  header: ReactNode;
  /** Whether the header holds typed text that closing the screen would discard. */
  hasHeaderInput?: boolean;
  /** Fixed above the total. */
  footerFields?: ReactNode;
  totalText: string;
  submitLabel: string;
  /** Shown when no product is listed. */
  emptyState: ReactElement;
  renderRow(product: StockedProduct): ReactElement;
  onScan(product: StockedProduct): void;
  /** It may close the screen. */
  onSubmit(): Promise<void>;
}

/** The frame of the receipt, transfer and adjustment screens: product search, total and discard guard. */
export function StockEditor(props: StockEditorProps): ReactElement {
  const {
    title,
    subtitle,
    productFilter,
    lines,
    actions,
    header,
    hasHeaderInput = false,
    footerFields,
    totalText,
    submitLabel,
    emptyState,
    renderRow,
    onScan,
    onSubmit,
    children,
  } = props;
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const [filter, setFilter] = useState(NO_FILTER);
  const isSavingRef = useRef(false);
  const hasLines = lines.length > 0;
  const showsLinesOnly = filter.showsLinesOnly && hasLines;
  const list = useProductList({
    ...productFilter,
    scope: showsLinesOnly ? 'none' : productFilter.scope,
    query: filter.query,
    includedIds: lines.map((line) => line.productId).sort(),
  });
  // While a cleared search reloads, the list still holds that search's results.
  const isEmpty = list.query.data?.length === 0 && filter.query === '' && !list.query.isPlaceholderData;

  async function submitLines(): Promise<void> {
    if (lines.length > MAX_LINES_PER_DOCUMENT) {
      showError(t('stock.editor.tooManyLines', { maximum: MAX_LINES_PER_DOCUMENT }));
      return;
    }
    isSavingRef.current = true;
    try {
      await onSubmit();
    } finally {
      isSavingRef.current = false;
    }
  }

  const footer = (
    <>
      {hasLines && footerFields}
      {hasLines && (
        <Row gap="lg">
          <LinkButton
            icon={showsLinesOnly ? 'format-list-bulleted' : 'format-list-checks'}
            label={
              showsLinesOnly ? t('stock.editor.showAll') : t('catalog.productCount', { count: lines.length })
            }
            onPress={() => setFilter({ query: '', showsLinesOnly: !showsLinesOnly })}
          />
          <AppText variant="bodyStrong" align="right" isNumeric isFlexible>
            {totalText}
          </AppText>
        </Row>
      )}
      <Button label={submitLabel} isDisabled={!hasLines} onPress={submitLines} />
    </>
  );
  const searchField = !isEmpty && (
    <SearchField
      placeholder={t('catalog.searchPlaceholder')}
      value={filter.query}
      onChange={(query) => setFilter({ ...NO_FILTER, query })}
    />
  );
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      actions={
        <>
          {actions}
          <ProductScanButton locationId={productFilter.locationId} onSelect={onScan} />
        </>
      }
      footer={list.query.isSuccess && !isEmpty && footer}
    >
      <PagedList
        list={list}
        header={
          <>
            {header}
            {searchField}
          </>
        }
        renderItem={renderRow}
        emptyState={isEmpty ? emptyState : <NoResults onClear={() => setFilter(NO_FILTER)} />}
      />
      {children}
      <DiscardGuard hasUnsavedInput={hasLines || hasHeaderInput} isSavingRef={isSavingRef} />
    </Screen>
  );
}
