import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BareInput } from './BareInput';
import { useColors } from '../../styles/theme';
import { radius, TOUCH_TARGET_SIZE } from '../../styles/tokens';
import { IconButton } from '../buttons/IconButton';
import { Row } from '../layout/Row';
import { Icon } from '../text/Icon';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChange(query: string): void;
  /** A button beside the field, such as the scanner's. */
  accessory?: ReactNode;
}

export function SearchField({ placeholder, value, onChange, accessory }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Row>
      <Row
        isFlexible
        style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.outline }]}
      >
        <Icon name="magnify" />
        <BareInput
          label={t('common.search')}
          placeholder={placeholder}
          value={value}
          onChangeText={onChange}
          returnKeyType="search"
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={100}
          style={styles.input}
        />
        {value !== '' && (
          <IconButton
            icon="close"
            color="onSurfaceVariant"
            label={t('common.clear')}
            onPress={() => onChange('')}
          />
        )}
      </Row>
      {accessory}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: 52, paddingLeft: 14, borderRadius: radius.control, borderWidth: 1 },
  input: { minHeight: TOUCH_TARGET_SIZE },
});
