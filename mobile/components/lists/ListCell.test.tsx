import { FlashList } from '@shopify/flash-list';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ListCell } from './ListCell';

function NameList({ names }) {
  return (
    <FlashList data={names} renderItem={({ item }) => <Text>{item}</Text>} CellRendererComponent={ListCell} />
  );
}

jest.useFakeTimers();

test('ignores a layout event that arrives after its row was removed', async () => {
  await render(<NameList names={['Agua', 'Café']} />);
  const { onLayout } = screen.getByText('Café').parent.props;
  await screen.rerender(<NameList names={['Agua']} />);

  expect(() => onLayout({ nativeEvent: { layout: { width: 320, height: 52 } } })).not.toThrow();
});
